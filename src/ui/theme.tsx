import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { palettes, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);

/** A dark area, with colours to match for everything inside it. */
export const Asphalt = ({ style, ...props }: ViewProps): ReactNode => (
  <PaletteContext value={palettes.asphalt}>
    <View style={[{ backgroundColor: palettes.asphalt.ground }, style]} {...props} />
  </PaletteContext>
);
