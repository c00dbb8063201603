import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Invitation, RsvpLink, RsvpReply } from '@/domain/invitation';
import { isProblem } from '@/domain/problem';
import { fetchInvitation, submitReply } from '@/services/rsvp';
import { requireOnline } from '@/store/connection';

export function useInvitation(link: RsvpLink): UseQueryResult<Invitation> {
  return useQuery({
    queryKey: ['invitation', link],
    queryFn: () => fetchInvitation(link),
    gcTime: 0,
  });
}

export function useReply(
  link: RsvpLink,
  onSent: () => void,
): UseMutationResult<Invitation, Error, RsvpReply> {
  const queryClient = useQueryClient();
  const queryKey = ['invitation', link];
  return useMutation({
    mutationFn: (reply) => {
      requireOnline();
      return submitReply(link, reply);
    },
    onSuccess: (invitation) => {
      queryClient.setQueryData(queryKey, invitation);
      onSent();
    },
    onError: (error) => {
      // The couple changed something while the page was open.
      if (isProblem(error, 'party_over_allowance', 'rsvp_closed', 'invitation_not_found'))
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
