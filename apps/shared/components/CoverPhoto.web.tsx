import type { CSSProperties, ReactElement } from 'react';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/**
 * A plain image, since react-native-web's renders three times for each photo that it loads.
 * The key keeps a recycled card from showing its last photo meanwhile.
 */
export function CoverPhoto({ uri }: { uri: string }): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      style={FILL}
    />
  );
}
