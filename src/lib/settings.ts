// Metro inlines only variables that are spelled out in full.
export const settings = {
  supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL?.replace(/\/$/, '') ?? '',
  supabaseKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '',
  siteUrl: process.env.EXPO_PUBLIC_SITE_URL,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};

export const isConfigured =
  /^https?:\/\//.test(settings.supabaseUrl) && settings.supabaseKey !== '';
