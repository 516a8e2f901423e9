import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { openLink } from '@/services/open-link';
import { toastProblem } from '@/stores/toast';
import { mailLink } from '@/utils/mail-link';

/** Call and e-mail, each in a tap. */
export function ReachButtons({ email, phone }: { email: string; phone: string | null }): ReactNode {
  return (
    <Row wrap>
      {phone ? (
        <Button
          grow
          look="secondary"
          icon="call-outline"
          label="Call"
          onPress={() => openLink(`tel:${phone}`).catch(toastProblem)}
        />
      ) : null}
      <Button
        grow
        look="secondary"
        icon="mail-outline"
        label="E-mail"
        onPress={() => openLink(mailLink(email)).catch(toastProblem)}
      />
    </Row>
  );
}
