import type { SponsorPage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { sponsorTitle } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Picture } from '@/components/ui/picture';
import { Heading, Text } from '@/components/ui/text';
import { useEvent } from '@/hooks/use-events';
import { useOpenFile } from '@/hooks/use-files';
import { mediaUrl } from '@/services/media-url';
import { openLink } from '@/services/open-link';
import { countTouch } from '@/stores/sponsor-touches';
import { toast, toastProblem } from '@/stores/toast';
import { colors, radius, space } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { SponsorLogo } from './sponsor-logo';

const LOGO_BOX = { width: 190, height: 72 };

const shortAddress = (url: string): string => url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');

interface Props {
  page: Omit<SponsorPage, 'can'>;
  /** Unsaved links have not been checked, so in a preview nothing opens. */
  preview?: boolean;
}

export function SponsorPageBody({ page, preview }: Props): ReactNode {
  const event = useEvent(page.eventId).data;
  const file = useOpenFile();
  const { offerUrl } = page;

  function act(measure: 'linkTaps' | 'offerTaps' | undefined, open: () => unknown): void {
    if (preview) return toast('This is a preview. Save the page to try it.');
    if (measure) countTouch(page.id, measure);
    Promise.resolve(open()).catch(toastProblem);
  }

  return (
    <>
      <View>
        {page.bannerUrl ? <Picture url={page.bannerUrl} width={760} alt="" style={styles.banner} /> : null}
        <SponsorLogo
          sponsor={page}
          box={LOGO_BOX}
          style={[styles.logo, Boolean(page.bannerUrl) && styles.overBanner]}
        />
      </View>
      <Column gap="sm">
        <Heading variant="title">{page.name}</Heading>
        {page.tagline ? <Text variant="strong">{page.tagline}</Text> : null}
        <Row wrap>
          <Badge icon="ribbon-outline" label={sponsorTitle(page.tier)} />
          {page.booth ? <Badge icon="location-outline" label={page.booth} /> : null}
        </Row>
      </Column>
      {page.offer || offerUrl ? (
        <Card accent={colors.coral}>
          <Row>
            <Icon name="gift-outline" />
            <Heading variant="label">Offer</Heading>
          </Row>
          {page.offer ? <Text variant="heading">{page.offer}</Text> : null}
          {offerUrl ? (
            <Button
              look="soft"
              icon="open-outline"
              label="Get the offer"
              onPress={() => act('offerTaps', () => openLink(offerUrl))}
            />
          ) : null}
        </Card>
      ) : null}
      {page.description ? <Text selectable>{page.description}</Text> : null}
      <MenuGroup title="Links">
        {page.links.map((url, index) => (
          <MenuRow
            key={index}
            icon="globe-outline"
            title={shortAddress(url)}
            onPress={() => act('linkTaps', () => openLink(url))}
          />
        ))}
      </MenuGroup>
      <MenuGroup title="Brochures">
        {page.brochures.map(({ title, url }, index) => (
          <MenuRow
            key={index}
            icon="document-text-outline"
            title={title}
            busy={file.busy}
            onPress={() =>
              act('linkTaps', () => file.run({ url: mediaUrl(url), name: title + url.slice(url.lastIndexOf('.')) }))
            }
          />
        ))}
      </MenuGroup>
      <MenuGroup title="Sponsored sessions">
        {page.sessions.map((session) => (
          <MenuRow
            key={session.id}
            icon="time-outline"
            title={session.title}
            subtitle={dotted(event && dayAndTime(session.startsAt, event), session.room)}
            onPress={() => act(undefined, () => goTo(links.session(session.id)))}
          />
        ))}
      </MenuGroup>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 3, borderRadius: radius.panel, backgroundColor: colors.mint },
  logo: { alignSelf: 'flex-start', paddingHorizontal: space.md },
  overBanner: { marginTop: -32, marginLeft: space.md },
});
