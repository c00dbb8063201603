import type { ExpoConfig } from 'expo/config';

const GREEN = '#047857';
const appId = process.env.APP_ID ?? 'com.iriedo.app';
const siteUrl = process.env.EXPO_PUBLIC_SITE_URL;
// Phones only verify app links over HTTPS.
const linkHosts = siteUrl?.startsWith('https://') ? [new URL(siteUrl).host] : [];

const config: ExpoConfig = {
  name: 'Irie Do',
  slug: 'irie-do',
  description: 'Your Jamaican wedding, all in one place',
  scheme: 'iriedo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: GREEN },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/rsvp/' }],
    })),
  },
  web: {
    output: 'single',
    lang: 'en-JM',
    favicon: './assets/brand/favicon.png',
    themeColor: GREEN,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 220, backgroundColor: GREEN },
    ],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: GREEN }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Irie Do uses the photos you choose to show your dress to buyers.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EXPO_PUBLIC_PROJECT_ID } },
};

export default config;
