import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { ProofDocument, ProofParagraph } from '@psf/core';

import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSignedProof } from '@/lib/hooks/proofs/useProofs';

function Lines({ heading, lines }: { heading?: string; lines: string[] }) {
  return (
    <View className="gap-1">
      {heading !== undefined && <Text variant="strong">{heading}</Text>}
      {lines.map((line, index) => (
        <Text
          key={index}
          tone="strong"
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

function Paragraph({
  number,
  text,
  items,
  attempts,
}: ProofParagraph & { number: number }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text tone="strong">{`${number}. ${text}`}</Text>
      {items && (
        <View className="pl-4">
          <Lines lines={items.map((item) => `• ${item}`)} />
        </View>
      )}
      {attempts?.map((row) => (
        <Card key={row.number}>
          <Lines
            heading={t('proofs.text.attempt', { number: row.number })}
            lines={[row.when, row.address, ...row.result]}
          />
        </Card>
      ))}
    </View>
  );
}

/** A proof's every word, for a small screen or a screen reader. */
export function DocumentText({ document }: { document: ProofDocument }) {
  const { t } = useTranslation();
  const { court, plaintiff, defendant, caseNumber } = document.caption;
  const parties = [plaintiff, defendant]
    .filter(Boolean)
    .join(` ${t('proofs.text.versus')} `);
  return (
    <View className="gap-4">
      <Card variant="soft">
        <Lines
          heading={court}
          lines={[parties, caseNumber]}
        />
      </Card>
      <Lines lines={[document.opening]} />
      {document.paragraphs.map((paragraph, index) => (
        <Paragraph
          key={index}
          number={index + 1}
          {...paragraph}
        />
      ))}
      <Lines lines={[document.closing]} />
      <Card variant="soft">
        <Lines lines={document.signer} />
        {document.notary && <Lines lines={document.notary} />}
      </Card>
      {document.exhibits.map(({ title, description, stamp }) => (
        <Lines
          key={title}
          heading={title}
          lines={[description, ...stamp]}
        />
      ))}
    </View>
  );
}

export function SignedText({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useSignedProof(id);
  if (query.data) return <DocumentText document={query.data.document} />;
  return (
    <QueryPlaceholder
      query={query}
      offlineMessage={t('proofs.needsConnection')}
    />
  );
}
