import type { Position } from '../geo/position'
import type { RegionId } from './regions'

export type LandingCentre = Position & { name: string }

/** The first entry of a region is its default. Positions are approximate: see docs/data-sources.md. */
export const LANDING_CENTRES: Record<RegionId, [LandingCentre, ...LandingCentre[]]> = {
  gujarat: [
    { name: 'Veraval', lat: 20.905, lon: 70.378 },
    { name: 'Porbandar', lat: 21.64, lon: 69.595 },
    { name: 'Mangrol', lat: 21.108, lon: 70.1 },
    { name: 'Okha', lat: 22.467, lon: 69.068 },
    { name: 'Jakhau', lat: 23.235, lon: 68.6 },
    { name: 'Jafrabad', lat: 20.866, lon: 71.372 },
    { name: 'Vanakbara', lat: 20.715, lon: 70.88 },
    { name: 'Umbergaon', lat: 20.197, lon: 72.75 }
  ],
  maharashtra: [
    { name: 'Sassoon Dock (Mumbai)', lat: 18.912, lon: 72.825 },
    { name: 'Versova', lat: 19.142, lon: 72.803 },
    { name: 'Satpati', lat: 19.727, lon: 72.702 },
    { name: 'Alibag', lat: 18.64, lon: 72.87 },
    { name: 'Harnai', lat: 17.812, lon: 73.09 },
    { name: 'Mirkarwada (Ratnagiri)', lat: 16.998, lon: 73.278 },
    { name: 'Devgad', lat: 16.382, lon: 73.378 },
    { name: 'Malvan', lat: 16.053, lon: 73.463 }
  ],
  goa: [
    { name: 'Malim (Panaji)', lat: 15.505, lon: 73.833 },
    { name: 'Chapora', lat: 15.607, lon: 73.738 },
    { name: 'Vasco (Kharewado)', lat: 15.402, lon: 73.808 },
    { name: 'Cutbona', lat: 15.157, lon: 73.955 },
    { name: 'Talpona', lat: 14.983, lon: 74.043 }
  ],
  karnataka: [
    { name: 'Mangaluru', lat: 12.855, lon: 74.833 },
    { name: 'Malpe', lat: 13.347, lon: 74.7 },
    { name: 'Gangolli', lat: 13.638, lon: 74.672 },
    { name: 'Bhatkal', lat: 13.968, lon: 74.535 },
    { name: 'Honnavar', lat: 14.277, lon: 74.44 },
    { name: 'Tadadi', lat: 14.523, lon: 74.355 },
    { name: 'Karwar', lat: 14.803, lon: 74.115 }
  ],
  kerala: [
    { name: 'Kochi (Thoppumpady)', lat: 9.938, lon: 76.263 },
    { name: 'Vizhinjam', lat: 8.378, lon: 76.99 },
    { name: 'Neendakara', lat: 8.937, lon: 76.543 },
    { name: 'Munambam', lat: 10.182, lon: 76.172 },
    { name: 'Ponnani', lat: 10.783, lon: 75.917 },
    { name: 'Beypore', lat: 11.167, lon: 75.807 },
    { name: 'Puthiyappa', lat: 11.318, lon: 75.745 },
    { name: 'Mopla Bay (Kannur)', lat: 11.857, lon: 75.375 }
  ],
  'south-tamil-nadu': [
    { name: 'Thoothukudi', lat: 8.793, lon: 78.16 },
    { name: 'Rameswaram', lat: 9.282, lon: 79.315 },
    { name: 'Mandapam', lat: 9.283, lon: 79.155 },
    { name: 'Tondi', lat: 9.742, lon: 79.02 },
    { name: 'Chinnamuttom', lat: 8.095, lon: 77.562 },
    { name: 'Colachel', lat: 8.172, lon: 77.252 },
    { name: 'Thengapattanam', lat: 8.238, lon: 77.17 }
  ],
  'north-tamil-nadu': [
    { name: 'Kasimedu (Chennai)', lat: 13.127, lon: 80.298 },
    { name: 'Pulicat', lat: 13.417, lon: 80.32 },
    { name: 'Puducherry', lat: 11.91, lon: 79.825 },
    { name: 'Cuddalore', lat: 11.713, lon: 79.775 },
    { name: 'Pazhayar', lat: 11.358, lon: 79.823 },
    { name: 'Karaikal', lat: 10.912, lon: 79.845 },
    { name: 'Nagapattinam', lat: 10.76, lon: 79.848 },
    { name: 'Mallipattinam', lat: 10.278, lon: 79.318 }
  ],
  'south-andhra-pradesh': [
    { name: 'Nizampatnam', lat: 15.882, lon: 80.64 },
    { name: 'Machilipatnam', lat: 16.145, lon: 81.178 },
    { name: 'Vodarevu', lat: 15.793, lon: 80.412 },
    { name: 'Juvvaladinne', lat: 14.808, lon: 80.08 },
    { name: 'Krishnapatnam', lat: 14.255, lon: 80.12 }
  ],
  'north-andhra-pradesh': [
    { name: 'Visakhapatnam', lat: 17.696, lon: 83.302 },
    { name: 'Kakinada', lat: 16.983, lon: 82.282 },
    { name: 'Antarvedi', lat: 16.325, lon: 81.725 },
    { name: 'Pudimadaka', lat: 17.492, lon: 83.003 },
    { name: 'Bheemunipatnam', lat: 17.892, lon: 83.455 },
    { name: 'Kalingapatnam', lat: 18.34, lon: 84.127 },
    { name: 'Bhavanapadu', lat: 18.568, lon: 84.345 }
  ],
  odisha: [
    { name: 'Paradip', lat: 20.29, lon: 86.705 },
    { name: 'Dhamra', lat: 20.793, lon: 86.9 },
    { name: 'Balaramgadi', lat: 21.472, lon: 87.055 },
    { name: 'Astaranga', lat: 19.975, lon: 86.335 },
    { name: 'Puri (Penthakata)', lat: 19.802, lon: 85.85 },
    { name: 'Gopalpur', lat: 19.258, lon: 84.908 }
  ],
  'west-bengal': [
    { name: 'Digha Mohana', lat: 21.635, lon: 87.548 },
    { name: 'Shankarpur', lat: 21.64, lon: 87.57 },
    { name: 'Petuaghat', lat: 21.795, lon: 87.885 },
    { name: 'Diamond Harbour', lat: 22.188, lon: 88.19 },
    { name: 'Kakdwip', lat: 21.87, lon: 88.185 },
    { name: 'Frasergunj', lat: 21.58, lon: 88.25 }
  ],
  andaman: [
    { name: 'Junglighat (Port Blair)', lat: 11.66, lon: 92.728 },
    { name: 'Diglipur (Aerial Bay)', lat: 13.275, lon: 93.025 },
    { name: 'Mayabunder', lat: 12.922, lon: 92.9 },
    { name: 'Rangat Bay', lat: 12.487, lon: 92.957 },
    { name: 'Havelock (Swaraj Dweep)', lat: 12.04, lon: 92.98 },
    { name: 'Wandoor', lat: 11.595, lon: 92.615 },
    { name: 'Hut Bay', lat: 10.592, lon: 92.555 }
  ],
  nicobar: [
    { name: 'Campbell Bay', lat: 7.003, lon: 93.93 },
    { name: 'Mus (Car Nicobar)', lat: 9.24, lon: 92.78 },
    { name: 'Kamorta', lat: 8.038, lon: 93.543 },
    { name: 'Katchal', lat: 8, lon: 93.42 }
  ],
  lakshadweep: [
    { name: 'Kavaratti', lat: 10.57, lon: 72.638 },
    { name: 'Agatti', lat: 10.862, lon: 72.192 },
    { name: 'Minicoy', lat: 8.285, lon: 73.057 },
    { name: 'Andrott', lat: 10.82, lon: 73.68 },
    { name: 'Kalpeni', lat: 10.08, lon: 73.642 },
    { name: 'Amini', lat: 11.125, lon: 72.722 },
    { name: 'Kadmat', lat: 11.222, lon: 72.775 },
    { name: 'Kiltan', lat: 11.485, lon: 73 }
  ]
}

export function getDefaultLandingCentre(regionId: RegionId): LandingCentre {
  return LANDING_CENTRES[regionId][0]
}
