import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { palettes, type Palette, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

export function ThemeScope({
  scheme,
  role = 'main',
  children,
}: {
  scheme: Scheme;
  role?: 'main' | 'none';
  children: ReactNode;
}): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View role={role} className="flex-1" style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** For the few props that take a colour rather than a class. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
