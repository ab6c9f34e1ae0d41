import { Button, type ButtonProps } from '@/components/ui/Button';

export function SmallButton(props: ButtonProps) {
  return (
    <Button
      variant="outline"
      size="compact"
      className="shrink"
      {...props}
    />
  );
}
