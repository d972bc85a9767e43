import {useTranslation} from 'react-i18next';

import {useDeleteUnit} from '../../api/units';
import ConfirmDialog from '../../components/ConfirmDialog';
import TypedConfirmDialog from './TypedConfirmDialog';

const DeleteUnitDialog = ({unit, onClose, onDeleted = onClose}) => {
  const {t} = useTranslation();
  const deletion = useDeleteUnit(unit.id, onDeleted);
  const common = {
    title: t('settings.delete.title', {label: unit.label}),
    confirmLabel: t('settings.delete.action'),
    onClose,
  };

  return unit.phoneNumber ? (
    <TypedConfirmDialog
      {...common}
      text={t('settings.delete.withNumber')}
      phoneNumber={unit.phoneNumber}
      onConfirm={deletion.mutateAsync}
    />
  ) : (
    <ConfirmDialog
      {...common}
      text={t(
        unit.planStatus === 'pending'
          ? 'settings.delete.unpaid'
          : 'settings.delete.paid',
      )}
      mutation={deletion}
      onConfirm={() => deletion.mutate({})}
    />
  );
};

export default DeleteUnitDialog;
