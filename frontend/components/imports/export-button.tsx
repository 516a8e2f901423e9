import type { TableFormat } from '@event-companion/contract/shared/tables';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-api';
import { openFile } from '@/services/files';

interface Props {
  /** The file's name, without an extension. */
  name: string;
  /** Each format's address, from `routeUrl`. */
  urls: Record<TableFormat, string>;
  label?: string;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const FORMATS = [
  { format: 'xlsx', icon: 'grid-outline', title: 'Excel workbook', subtitle: 'For spreadsheets (.xlsx)' },
  { format: 'csv', icon: 'document-text-outline', title: 'CSV', subtitle: 'For other programs (.csv)' },
] as const;

export function ExportButton({ name, urls, label = 'Export', grow, style }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState<TableFormat>();
  const download = useAction(openFile, { errors: 'inline', onSuccess: () => setOpen(false) });

  function start(format: TableFormat): void {
    setChosen(format);
    void download.run({ url: urls[format], name: `${name}.${format}` });
  }

  return (
    <>
      <Button
        look="secondary"
        icon="download-outline"
        label={label}
        grow={grow}
        style={style}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <MenuGroup>
            {FORMATS.map(({ format, ...row }) => (
              <MenuRow key={format} {...row} busy={download.busy && chosen === format} onPress={() => start(format)} />
            ))}
          </MenuGroup>
          <ErrorBanner error={download.error} />
        </Sheet>
      )}
    </>
  );
}
