import { type ReactNode, useState } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { type AddressSource, type CountyFile, tigerNameOf } from '@psf/core';

import { STATE_OPTIONS } from '@/components/office/PlacePickers';
import { QueryPlaceholder } from '@/components/office/QueryPlaceholder';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useCountyFiles } from '@/lib/hooks/office/useAddressFiles';
import { findOptions } from '@/lib/office/choiceSearch';
import { counted } from '@/lib/office/pinSourceText';

import { OutsideLink } from './OutsideLink';

const OPENADDRESSES_HOST = 'batch.openaddresses.io';

interface Imported {
  sources: AddressSource[];
}

const Caption = ({ children }: { children: ReactNode }) => (
  <Text
    variant="caption"
    tone="muted"
  >
    {children}
  </Text>
);

function CountyRow({ file, sources }: Imported & { file: CountyFile }) {
  const { t } = useTranslation();
  const { county, state, fips, zipPins, tigerUrl } = file;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          variant="value"
          tone="strong"
        >{`${county}, ${state}`}</Text>
        <Caption>{t('addressFiles.advice.zipPins', counted(zipPins))}</Caption>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {tigerUrl ? (
          <OutsideLink
            label={tigerUrl.slice(tigerUrl.lastIndexOf('/') + 1)}
            url={tigerUrl}
          />
        ) : (
          <Caption>{t('addressFiles.advice.noRanges')}</Caption>
        )}
        {sources.some(({ name }) => name === tigerNameOf(fips)) && (
          <View>
            <Tag
              label={t('addressFiles.advice.imported')}
              variant="success"
            />
          </View>
        )}
      </View>
    </View>
  );
}

function AnyCounty({ sources }: Imported) {
  const { t } = useTranslation();
  const [state, setState] = useState('');
  const [fips, setFips] = useState('');
  const counties = useCountyFiles(state);
  const chosen = counties.data?.find((it) => it.fips === fips);
  return (
    <>
      <Select
        field={{ label: t('jobs.label.state'), shown: undefined }}
        options={STATE_OPTIONS}
        find={findOptions}
        value={state}
        onChange={setState}
      />
      {state !== '' && (
        <Select
          field={{ label: t('jobs.label.county'), shown: undefined }}
          options={(counties.data ?? []).map((it) => ({
            value: it.fips,
            label: it.county,
          }))}
          find={findOptions}
          notice={
            !counties.data && (
              <QueryPlaceholder
                query={counties}
                offlineMessage={t('addressFiles.offline')}
              />
            )
          }
          value={fips}
          onChange={setFips}
        />
      )}
      {chosen && (
        <CountyRow
          file={chosen}
          sources={sources}
        />
      )}
    </>
  );
}

/** Where to download a county's addresses, starting with those that need them most. */
export function FileAdvice({ sources }: Imported) {
  const { t } = useTranslation();
  const neediest = useCountyFiles().data ?? [];
  return (
    <Section title={t('addressFiles.advice.title')}>
      <Card>
        <View className="gap-1">
          <Text variant="strong">{t('addressFiles.advice.tiger')}</Text>
          <Caption>{t('addressFiles.advice.tigerDetail')}</Caption>
        </View>
        {neediest.map((file) => (
          <View
            key={file.fips}
            className="border-t border-line pt-3"
          >
            <CountyRow
              file={file}
              sources={sources}
            />
          </View>
        ))}
        <View className="gap-3 border-t border-line pt-3">
          <Caption>
            {t(`addressFiles.advice.${neediest[0] ? 'another' : 'choose'}`)}
          </Caption>
          <AnyCounty sources={sources} />
        </View>
      </Card>
      <Card>
        <View className="gap-1">
          <Text variant="strong">{t('addressFiles.advice.points')}</Text>
          <Caption>{t('addressFiles.advice.pointsDetail')}</Caption>
          <OutsideLink
            label={OPENADDRESSES_HOST}
            url={`https://${OPENADDRESSES_HOST}/data`}
          />
        </View>
      </Card>
    </Section>
  );
}
