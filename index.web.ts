// First, as it teaches the bundle to load its other parts.
import 'expo';

// A guest on prepaid data gets the RSVP page alone, not the whole app.
void (location.pathname.startsWith('/rsvp/')
  ? import('./src/guestEntry')
  : import('./src/appEntry'));
