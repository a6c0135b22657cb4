import { type ReactElement, useState } from 'react';
import { Column, Dialog, ListRow, Text } from '../ui';
import licenses from './licenses.generated.json';

export function LicenseList(): ReactElement {
  const [openEntry, setOpenEntry] = useState<(typeof licenses)[number]>();
  return (
    <Column gap="none">
      {licenses.map((entry) => (
        <ListRow
          key={entry.name}
          title={entry.name}
          description={`${entry.version} · ${entry.license}`}
          onPress={entry.text ? () => setOpenEntry(entry) : undefined}
        />
      ))}
      {openEntry && (
        <Dialog title={openEntry.name} onClose={() => setOpenEntry(undefined)}>
          <Text variant="caption">{openEntry.text}</Text>
        </Dialog>
      )}
    </Column>
  );
}
