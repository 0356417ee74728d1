import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { AppError } from '../../utils/AppError';
import ShopLogo from './ShopLogo';

/** Edits the `pickedLogo` and `logoStorageKey` of `form`. */
export default function LogoCard({ form }) {
  const { logoPicker } = useServices();
  const openOverlay = useOverlay();
  const { name, logoStorageKey, pickedLogo } = form.values;
  const hasLogo = Boolean(pickedLogo ?? logoStorageKey);
  const actionLabel = hasLogo ? 'Change' : 'Add';

  const [handlePick, isPicking] = useAction(async () => {
    const dataUrl = await logoPicker.pickLogo().catch((error) => {
      throw new AppError('logo_unreadable', `cannot read the picked image: ${error.message}`);
    });
    if (dataUrl) {
      form.setValue('pickedLogo', dataUrl);
    }
  });

  function handleRemove() {
    form.setValues({ pickedLogo: null, logoStorageKey: null });
  }

  function handleChange() {
    openOverlay(ActionSheet, {
      title: 'Logo',
      actions: [
        { icon: 'image-outline', label: 'Choose another image', onPress: handlePick },
        {
          icon: 'trash-can-outline',
          label: 'Remove logo',
          description: 'Your shop’s initials are shown instead',
          onPress: handleRemove,
        },
      ],
    });
  }

  return (
    <Card isList>
      <ListRow
        leading={<ShopLogo name={name} logoStorageKey={logoStorageKey} pickedLogo={pickedLogo} size={60} />}
        title="Logo"
        subtitle="Shown on quotes and receipts"
        trailing={
          <Button
            variant="link"
            aria-label={`${actionLabel} logo`}
            isLoading={isPicking}
            onPress={hasLogo ? handleChange : handlePick}
          >
            {actionLabel}
          </Button>
        }
      />
    </Card>
  );
}
