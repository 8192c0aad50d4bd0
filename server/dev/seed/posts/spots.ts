export interface Spot {
  placeName: string;
  lat: number;
  lng: number;
  /** Posts are scattered within this distance. With 0, they share one coordinate. */
  radiusM: number;
}

function defineSpot(
  placeName: string,
  lat: number,
  lng: number,
  radiusM = 45,
): Spot {
  return { placeName, lat, lng, radiusM };
}

/** The San Francisco spots lie inside the preview's street map. */
export const SPOTS = {
  alamoSquare: defineSpot('Alamo Square', 37.7764, -122.4346, 80),
  alvordLake: defineSpot('Alvord Lake', 37.769, -122.4543, 25),
  ashburyHeights: defineSpot('Ashbury Heights', 37.7658, -122.4452, 20),
  buenaVista: defineSpot('Buena Vista Park', 37.7682, -122.4412, 130),
  castro: defineSpot('The Castro', 37.7612, -122.435, 110),
  coleMarket: defineSpot('Cole Valley Market', 37.7655, -122.4499, 0),
  coleValley: defineSpot('Cole Valley', 37.7632, -122.4515, 90),
  coronaHeights: defineSpot('Corona Heights', 37.7652, -122.4386, 70),
  divisadero: defineSpot('Divisadero Street', 37.7749, -122.4378, 60),
  dubocePark: defineSpot('Duboce Park', 37.7696, -122.4333, 25),
  haightAshbury: defineSpot('Haight-Ashbury', 37.77, -122.4469, 110),
  hippieHill: defineSpot('Hippie Hill', 37.7697, -122.4579, 70),
  kiteHill: defineSpot('Kite Hill', 37.7582, -122.4417, 30),
  loneMountain: defineSpot('Lone Mountain', 37.7783, -122.4518, 80),
  lowerHaight: defineSpot('Lower Haight', 37.7717, -122.4334, 80),
  masonic: defineSpot('Masonic Avenue', 37.7706, -122.4434, 20),
  mcLarenLodge: defineSpot('McLaren Lodge', 37.7719, -122.4549),
  mountSutro: defineSpot('Mount Sutro', 37.7586, -122.4565, 140),
  northPanhandle: defineSpot('North Panhandle', 37.7755, -122.4447, 120),
  pageStreet: defineSpot('Page Street', 37.7707, -122.4502, 20),
  panhandle: defineSpot('The Panhandle', 37.7723, -122.446, 35),
  tankHill: defineSpot('Tank Hill', 37.7599, -122.4477, 30),
  twinPeaks: defineSpot('Twin Peaks', 37.7547, -122.4466, 60),
  wallerStreet: defineSpot('Waller Street', 37.7681, -122.4497, 20),

  basel: defineSpot('Messeplatz', 47.5635, 7.6),
  berlin: defineSpot('East Side Gallery', 52.505, 13.4397),
  bilbao: defineSpot('Monte Pagasarri', 43.2197, -2.9433),
  buenosAires: defineSpot('La Boca', -34.6393, -58.3627),
  capeTown: defineSpot('Bloubergstrand', -33.7975, 18.4615),
  helsinki: defineSpot('Seurasaari', 60.1818, 24.884),
  innsbruck: defineSpot('Nordkette', 47.3064, 11.379),
  keswick: defineSpot('Derwentwater', 54.5948, -3.1395),
  kyoto: defineSpot('Philosopher’s Path', 35.0214, 135.7942),
  lisbon: defineSpot('Alfama', 38.7118, -9.13),
  mexicoCity: defineSpot('Coyoacán', 19.3525, -99.1615),
  newYork: defineSpot('Central Park', 40.7775, -73.9696),
  stockholm: defineSpot('Hellasgården', 59.2897, 18.159),
  sydney: defineSpot('Anzac Bridge', -33.869, 151.1856),
  trento: defineSpot('Monte Bondone', 46.0215, 11.04),
};

export type SpotName = keyof typeof SPOTS;
