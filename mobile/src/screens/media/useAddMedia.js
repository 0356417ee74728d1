import { findMediaPlanLimit, getEffectivePlan, MEDIA_LIMITS, PLAN_LIMITS } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { captureAssets, queueAssets, selectCaptureTarget } from '../../actions/captureActions';
import ActionSheet from '../../components/overlays/ActionSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { selectOrderMedia } from '../../store/mediaSelectors';
import { selectCompany } from '../../store/sessionSelectors';
import { showErrorToast } from '../../utils/toast';
import UpgradeSheet from '../plan/UpgradeSheet';

const PERMISSION_PROMPTS = {
  camera: {
    title: 'Allow the camera',
    message: 'Hoistbook needs the camera to take photos and videos. Turn it on in Settings. Your order is saved.',
  },
  microphone: {
    title: 'Allow the microphone',
    message: 'Hoistbook needs the microphone to record videos with sound. Turn it on in Settings. Your order is saved.',
  },
};

/**
 * Returns `{ openAddMenu, takePhoto, chooseFromLibrary, preparingCount }`. `preparingCount` is the number of items still
 * being compressed.
 */
export function useAddMedia(orderId) {
  const store = useStore();
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const { camera } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [preparingCount, setPreparingCount] = useState(0);

  // A purchase changes the plan in the middle of a handler, so this reads the store.
  function getUsage() {
    const state = store.getState();
    const plan = getEffectivePlan(selectCompany(state), Date.now());
    const mediaCount = selectOrderMedia(state, orderId).length + preparingCount;
    return { plan, mediaCount, freeSlotCount: Math.max(PLAN_LIMITS[plan].mediaPerOrder - mediaCount, 0) };
  }

  /** Opens the upgrade prompt when the plan has no room for `kind`. Resolves to true when it has room. */
  async function checkPlan(kind) {
    const findLimit = () => findMediaPlanLimit({ ...getUsage(), kind });
    if (findLimit()) {
      await openOverlay(UpgradeSheet, { limit: findLimit() });
    }
    return !findLimit();
  }

  async function addFromPicker(launchPicker) {
    if (isPicking || !(await checkPlan('photo'))) {
      return;
    }
    const target = selectCaptureTarget(store.getState(), orderId);
    // The iOS picker closes first, and resolves only after it has compressed the picked videos.
    setIsPicking(true);
    const pickedAssets = await store.dispatch(captureAssets(target, launchPicker)).finally(() => setIsPicking(false));
    // The file picker of older Android versions ignores the selection limit.
    if (pickedAssets.length > getUsage().freeSlotCount) {
      await openOverlay(UpgradeSheet, { limit: 'media_per_order' });
    }
    // The first asset is always kept, because a photo from the camera exists nowhere else.
    const assets = pickedAssets.slice(0, Math.max(getUsage().freeSlotCount, 1));
    setPreparingCount((count) => count + assets.length);
    await store.dispatch(queueAssets(target, assets, () => setPreparingCount((count) => count - 1)));
  }

  function pickFromLibrary() {
    const { plan, freeSlotCount } = getUsage();
    return camera.pickFromLibrary({ allowsVideo: PLAN_LIMITS[plan].video, selectionLimit: freeSlotCount });
  }

  async function openRecorder() {
    if (await checkPlan('video')) {
      await camera.requireRecordingPermissions();
      navigation.navigate('VideoRecorder', { orderId });
    }
  }

  async function handleError(error) {
    if (error.code !== 'permission_denied') {
      showErrorToast(error);
      return;
    }
    const prompt = PERMISSION_PROMPTS[error.details.device];
    if (await askConfirmation({ ...prompt, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) {
      await camera.openSettings();
    }
  }

  const takePhoto = () => addFromPicker(camera.takePhoto).catch(handleError);
  const chooseFromLibrary = () => addFromPicker(pickFromLibrary).catch(handleError);
  const actions = [
    { icon: 'camera-outline', label: 'Take photo', onPress: takePhoto },
    {
      icon: 'video-outline',
      label: 'Record video',
      description: `Up to ${MEDIA_LIMITS.videoSeconds} seconds`,
      onPress: () => openRecorder().catch(handleError),
    },
    {
      icon: 'image-multiple-outline',
      label: 'Choose from library',
      onPress: chooseFromLibrary,
    },
  ];

  const [openAddMenu] = useAction(async () => {
    if (await checkPlan('photo')) {
      await openOverlay(ActionSheet, { title: 'Add photo or video', actions });
    }
  });

  return { openAddMenu, takePhoto, chooseFromLibrary, preparingCount: preparingCount + (isPicking ? 1 : 0) };
}
