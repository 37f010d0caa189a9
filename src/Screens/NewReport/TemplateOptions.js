import { TEMPLATES } from '../../Core/Templates';

const LABELS_BY_TEMPLATE_ID = {
  spliceSheet: {
    label: 'Splice sheet',
    hint: 'Loss and status of each fiber, by closure, cable and tube',
    icon: 'transit-connection-variant',
  },
  dropInstallation: {
    label: 'Drop installation',
    hint: 'Port, received light and a photo for each address',
    icon: 'home-import-outline',
  },
  cabinetInspection: {
    label: 'Cabinet inspection',
    hint: 'Condition checks and photos for each cabinet',
    icon: 'server-outline',
  },
  blank: {
    label: 'Blank table',
    hint: 'Add columns of your own',
    icon: 'table-plus',
  },
};

export const TEMPLATE_OPTIONS = TEMPLATES.map(template => ({
  value: template,
  ...LABELS_BY_TEMPLATE_ID[template.id],
}));
