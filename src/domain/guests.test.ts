import { countGuests } from './guests';

test('counts people apart from invitations', () => {
  const guests = [
    ...[1, 2, 4].map((party_count) => ({ attending: true, party_count })),
    { attending: false, invited_at: '2027-01-02' },
    { invited_at: '2027-01-02' },
    { shared_ms: 1 },
    {},
  ].map((guest) => ({ attending: null, party_count: 0, invited_at: null, shared_ms: 0, ...guest }));
  expect(countGuests(guests)).toEqual({
    people: 7,
    attending: 3,
    declined: 1,
    invited: 2,
    notInvited: 1,
    total: 7,
  });
});
