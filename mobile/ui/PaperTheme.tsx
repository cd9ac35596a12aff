import type { PropsWithChildren } from 'react';
import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { colors, fonts } from './theme';

const theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.teal,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.teal,
    background: colors.page,
    surface: colors.page,
    surfaceVariant: colors.field,
    onSurface: colors.ink,
    onSurfaceVariant: colors.placeholder,
    outline: colors.line,
    outlineVariant: colors.line,
    error: colors.red,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.page },
  },
};

/** Paper asks for Material's icon names; these differ in our set. */
const iconNames: Record<string, IconName> = {
  close: 'x',
  magnify: 'search',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const settings = {
  icon: ({ name, size }: { name: string; size: number }) => (
    <Icon name={iconNames[name] ?? (name as IconName)} size={size} color="muted" />
  ),
};

export function PaperTheme({ children }: PropsWithChildren) {
  return (
    <PaperProvider theme={theme} settings={settings}>
      {children}
    </PaperProvider>
  );
}
