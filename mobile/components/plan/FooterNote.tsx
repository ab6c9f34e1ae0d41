import { Text, type Tone } from '@/components/ui/Text';

interface FooterNoteProps {
  text: string;
  tone?: Tone;
}

/** A line above a footer's buttons. */
export function FooterNote({ text, tone = 'muted' }: FooterNoteProps) {
  return (
    <Text
      role="status"
      variant={tone === 'muted' ? 'caption' : 'label'}
      tone={tone}
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      className="text-center"
    >
      {text}
    </Text>
  );
}
