export const DEMO_PASSWORD = 'irie-demo-2027';

export const DEMO_EMAILS = {
  couple: 'tanya@example.com',
  seller: 'keisha@example.com',
  staff: 'staff@example.com',
};
