import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {StatusLine} from '@/components/StatusLine';

interface WriteFailureProps {
  message: string | null;
}

export function WriteFailure({
  message,
}: WriteFailureProps): ReactElement | null {
  return message === null ? null : (
    <StatusLine icon={CircleAlert} text={message} color="danger" />
  );
}
