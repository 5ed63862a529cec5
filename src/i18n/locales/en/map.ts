export const map = {
  layers: {
    nursing: 'Nursing room',
    diaper: 'Diaper changing',
    salon: 'Salon',
    event: 'Event venue',
    nursery: 'Nursery',
    kindergarten: 'Kindergarten',
  },
  publicFacility: 'Public facility',
  showOnMap: 'Show on map',
  directions: 'Directions',
  needsConnection: 'Map needs a connection',
};
