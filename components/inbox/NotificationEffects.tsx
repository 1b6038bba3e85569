import { useOutboxSender } from '@/hooks/chat/useOutboxSender';
import { useNotifierRegistration } from '@/hooks/inbox/useNotifierRegistration';
import { useRouteReadMarks } from '@/hooks/inbox/useRouteReadMarks';

/** Runs on every signed-in screen. It is a component so that its hooks do not render the navigator again. */
export function NotificationEffects(): null {
  useNotifierRegistration();
  useRouteReadMarks();
  useOutboxSender();
  return null;
}
