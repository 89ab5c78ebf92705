import { makeStyles } from '@rneui/themed';

import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../../styles/metrics';

/** The box that text, number, date and picker fields share. */
export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  text: { color: colors.text },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error, backgroundColor: colors.surface },
  invalidFigure: {
    borderColor: colors.error,
    backgroundColor: colors.surface,
    color: colors.error,
  },
}));
