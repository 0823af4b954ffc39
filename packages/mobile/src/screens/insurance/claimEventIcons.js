/** The icon of each `InsuranceClaimEvent`. */
export const CLAIM_EVENT_ICONS = {
  drought: 'sunny-outline',
  hail: 'thunderstorm-outline',
  frost: 'snow-outline',
  excess_rain: 'rainy-outline',
  windstorm: 'cloudy-outline',
  fire: 'flame-outline',
  disease: 'medkit-outline',
  lightning: 'flash-outline',
  accident: 'warning-outline',
  poisoning: 'flask-outline',
  theft: 'lock-open-outline',
  electrical_damage: 'flash-outline',
  cargo_damage: 'cube-outline',
  death: 'rose-outline',
  disability: 'bandage-outline',
  other: 'ellipsis-horizontal-circle-outline',
};
