/** The box and text shared by every input. Pass it to `useStyles`. */
export const createInputStyles = ({ colors, radius, sizes, spacing }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: sizes.control / 2 },
  focused: {
    borderColor: colors.primaryText,
    boxShadow: `0 0 0 1px ${colors.primaryText}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    fontSize: 17,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
  muted: { color: colors.mutedText },
  leading: { marginLeft: spacing.md },
  trailing: { marginRight: spacing.md },
});
