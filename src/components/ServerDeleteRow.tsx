import type { ReactElement } from 'react';
import { DeleteRow, type DeleteRowProps } from './DeleteRow';
import { useServerWrite, type SendWrite } from './use-server-write';

interface ServerDeleteRowProps<Result> extends Omit<DeleteRowProps, 'onDelete'> {
  sendDelete: SendWrite<object, Result>;
  onDeleted?: (result: Result) => void;
}

/** A `DeleteRow` that waits for the server's answer. */
export function ServerDeleteRow<Result>({
  sendDelete,
  onDeleted,
  ...rowProps
}: ServerDeleteRowProps<Result>): ReactElement {
  const { mutateAsync } = useServerWrite(sendDelete);
  return <DeleteRow {...rowProps} onDelete={() => mutateAsync({}).then(onDeleted)} />;
}
