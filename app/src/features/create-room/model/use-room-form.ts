import { isInside, LIMITS, MINUTE, radiusInput } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { ApiError } from '@/shared/api';
import { t } from '@/shared/i18n';
import { usePosition } from '@/shared/position';
import { rememberRoom } from '@/shared/rooms';
import { useStack } from '@/shared/routes';
import { useKeptForm } from '@/shared/session';
import { confirm, haptics, showProblems } from '@/shared/ui';
import { roomMaker } from '../api/create-room';
import { centerOf, type Placement } from './placement';
import { BLANK_FORM, FIELDS, keptRoomFields, roomFormSchema, type CheckedForm, type Field } from './room-form';

export const outsideWarning = () => t('createRoom.outsideLine', { minutes: LIMITS.closeAfterCreatorOutside / MINUTE });

/** While the box holds something half typed, the circle keeps the last radius that made sense. */
function useDrawnRadius(typed: string): number {
  const [drawn, setDrawn] = useState<number>(LIMITS.radiusM.preset);
  const read = radiusInput.safeParse(typed).data;
  if (read !== undefined && read !== drawn) setDrawn(read);
  return read ?? drawn;
}

function useDiscardQuestion(unsaved: boolean) {
  const stack = useStack();
  usePreventRemove(unsaved, async ({ data }) => {
    const agreed = await confirm({
      title: t('createRoom.discardTitle'),
      message: t('createRoom.discardLine'),
      confirmLabel: t('createRoom.discard'),
      cancelLabel: t('createRoom.keepEditing'),
      destructive: true,
    });
    if (agreed) stack.dispatch(data.action);
  });
}

/** `reveal` scrolls to a field that is at fault. */
export function useRoomForm(reveal: (field: Field) => void) {
  const stack = useStack();
  const form = useForm({ resolver: zodResolver(roomFormSchema), defaultValues: BLANK_FORM, mode: 'onTouched' });
  const { control, setValue, setError, clearErrors, handleSubmit } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const [placement, typedRadius] = useWatch({ control, name: ['center', 'radiusM'] });
  const radiusM = useDrawnRadius(typedRadius);
  const me = usePosition((position) => position.fix);
  const center = me && centerOf(placement, me, radiusM);
  const outside = Boolean(me && center && !isInside(me, { center, radiusM }));
  useKeptForm(form, 'room-draft', keptRoomFields);

  const revealFirst = (faults: object) => {
    const field = FIELDS.find((name) => name in faults);
    if (field) reveal(field);
    haptics.error();
  };
  const [mutationFn] = useState(roomMaker);
  const create = useMutation({
    mutationFn,
    gcTime: 0,
    onSuccess(room) {
      rememberRoom(room);
      haptics.success();
    },
    onError(error) {
      showProblems(error, setError, [...FIELDS]);
      revealFirst(error instanceof ApiError ? error.problems : {});
    },
  });

  const madeId = create.data?.id;
  useDiscardQuestion(isDirty && !madeId);
  // After the render that lifts the question.
  useEffect(() => {
    if (madeId) stack.replace('Chat', { roomId: madeId });
  }, [madeId, stack]);

  async function send(checked: CheckedForm) {
    if (!center) return revealFirst({ center });
    const question = { title: t('createRoom.outsideTitle'), confirmLabel: t('createRoom.outsideConfirm') };
    if (outside && !(await confirm({ ...question, message: outsideWarning() }))) return;
    create.mutate({ ...checked, center });
  }

  const { error } = create;
  return {
    form,
    me,
    placement,
    center,
    radiusM,
    outside,
    busy: isSubmitting || create.isPending || create.isSuccess,
    /** A failure that belongs to no field. */
    failure: error instanceof ApiError && FIELDS.some((field) => field in error.problems) ? null : error,
    submit: () => void handleSubmit(send, revealFirst)(),
    place(next: Placement) {
      setValue('center', next, { shouldDirty: true });
      clearErrors('center');
    },
  };
}

export type RoomFormState = ReturnType<typeof useRoomForm>;
