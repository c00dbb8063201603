import beach from '@assets/art/beach.webp';
import bouquet from '@assets/art/bouquet.webp';
import cake from '@assets/art/cake.webp';
import dress from '@assets/art/dress.webp';
import house from '@assets/art/house.webp';
import music from '@assets/art/music.webp';
import posy from '@assets/art/posy.webp';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

const SCENES = { beach, bouquet, cake, dress, house, music, posy };

export type Scene = keyof typeof SCENES;

/** A drawing that ships with the app, filling the box that `className` gives it. */
export function Art({ scene, className }: { scene: Scene; className: string }): ReactNode {
  return (
    <View aria-hidden className={twJoin('overflow-hidden', className)}>
      <Image source={SCENES[scene]} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}
