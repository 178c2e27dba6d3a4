import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconName } from '../../constants/icons';
import { usePalette } from '../../hooks/look/usePalette';
import { Icon } from './Icon';

const halfDisc = (radius: number): string => `M${105 - radius} 88a${radius} ${radius} 0 0 1 ${2 * radius} 0z`;

/** The picture of an empty state, with an icon in its sun. */
export function Sunrise({ icon }: { icon?: IconName }): ReactElement {
  const { blue } = usePalette();
  const line = { stroke: blue, strokeWidth: 3, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={210} height={118}>
        <Path d={halfDisc(88)} fill={blue} opacity={0.07} />
        <Path d={halfDisc(66)} fill={blue} opacity={0.11} />
        <Path d={halfDisc(44)} fill={blue} />
        <Path d="M3 88h204" {...line} />
        <Path d="M65 102h80" {...line} opacity={0.35} />
        <Path d="M87 115h36" {...line} opacity={0.18} />
      </Svg>
      <View style={styles.sun}>{icon && <Icon name={icon} size={28} tone="onFill" />}</View>
    </View>
  );
}

/** The app's mark on its tile: blue on a card, white on the band. It follows assets/mark.svg. */
export function AppMark({ size, onBand }: { size: number; onBand?: boolean }): ReactElement {
  const palette = usePalette();
  const [tile, ink] = onBand ? [palette.onBand, palette.band] : [palette.band, palette.onBand];
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: tile }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M18.5 33a13.5 13.5 0 0 1 27 0z" fill={ink} />
        <Path d="M13 39.5h38M24 47h16" stroke={ink} strokeWidth={3.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sun: { position: 'absolute', top: 55, alignSelf: 'center' } });
