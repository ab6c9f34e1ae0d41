import { Image, type ImageProps } from 'expo-image';

/** Every image goes through here, so that none is ever cached on disk. */
export function Picture(props: Omit<ImageProps, 'cachePolicy' | 'style'>) {
  return (
    <Image
      {...props}
      accessibilityLabel={props.alt}
      cachePolicy="memory"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
