// The screens that use joi and formik load together. Split across several bundles, those libraries
// would move to Metro's common bundle, which loads at start-up.

export { default as NameStep } from '../screens/auth/NameStepScreen';
export { default as StudentIdStep } from '../screens/auth/StudentIdStepScreen';
export { default as AddById } from '../screens/friends/AddByIdScreen';
export { default as GroupEditor } from '../screens/planner/GroupEditorScreen';
export { default as EditName } from '../screens/settings/EditNameScreen';
export { default as FeedLink } from '../screens/settings/FeedLinkScreen';
