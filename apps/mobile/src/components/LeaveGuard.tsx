import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { askBeforeUnload } from '../platform/browser-page';
import { DiscardDialog } from './item-form/DiscardDialog';

/** Asks before the user leaves a screen that holds unsaved changes. */
export function LeaveGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setHeldExit(data.action));
  useEffect(() => (hasChanges ? askBeforeUnload() : undefined), [hasChanges]);

  return (
    heldExit && (
      <DiscardDialog
        of="Changes"
        onKeep={() => setHeldExit(null)}
        onDiscard={() => navigation.dispatch(heldExit)}
      />
    )
  );
}
