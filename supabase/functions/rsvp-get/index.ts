import { serve } from '../_shared/http.ts';
import { rsvpLink } from '../_shared/rsvpLink.ts';
import { dataOf, service } from '../_shared/supabase.ts';

serve(rsvpLink, (link) => dataOf(service.rpc('rsvp_get', link)));
