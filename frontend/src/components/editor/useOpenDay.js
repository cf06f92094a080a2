import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const EVERY_DAY_CLOSED = 'all';

/**
 * `[day, setDayId]`, where `day` is undefined while all are closed. The URL carries its number for a
 * reload, but it is held by id, so it stays open when another editor inserts a day in front.
 */
export function useOpenDay(days) {
  const navigation = useNavigation();
  const { day: asked } = useRoute().params;
  const [dayId, setDayId] = useState(() =>
    asked === EVERY_DAY_CLOSED ? null : (days[asked - 1] ?? days[0]).id,
  );
  const day = days.find(({ id }) => id === dayId);
  const shown = day ? String(day.index + 1) : EVERY_DAY_CLOSED;

  useEffect(() => navigation.setParams({ day: shown }), [navigation, shown]);
  return [day, setDayId];
}
