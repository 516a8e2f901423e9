import type { RegistrationType } from '../domains/registrations';

export const TYPE_LABELS: Record<RegistrationType, string> = {
  general: 'General',
  speaker: 'Speaker',
  sponsor: 'Sponsor',
  staff: 'Staff',
};
