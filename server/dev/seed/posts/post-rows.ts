import type { Visibility } from '../../../src/database/tables.generated.js';
import type { TestHandle } from '../../test-logins.js';
import type { SoundName } from './seed-media.js';
import type { SpotName } from './spots.js';

export type Row<Source> = [
  author: TestHandle,
  source: Source,
  spot: SpotName,
  ageHours: number,
  caption: string,
  visibility?: Visibility,
];

/** The source is the name of a file in dev/photos, without its extension. */
// prettier-ignore
export const PHOTO_ROWS: Row<string>[] = [
  ['highflyer', 'kite', 'hippieHill', 0.3, 'Steady west wind over the meadow. Come up, I brought spares.'],
  ['wallflower', 'painted-stripes', 'haightAshbury', 0.7, 'This garage door was beige on Friday.'],
  ['figtree', 'fig', 'coleMarket', 1.2, 'Last figs of the season, at the stall by the tram stop.'],
  ['fogline', 'dogs-at-window', 'pageStreet', 1.8, 'The neighbourhood watch is on duty.'],
  ['earlybird', 'nuthatch', 'buenaVista', 2.5, 'Nuthatch, upside down as usual. Second oak past the tennis courts.'],
  ['tidewalker', 'dandelions', 'panhandle', 3, 'Nobody has mown this corner and I hope nobody does.'],
  ['wallflower', 'paint-brushes', 'lowerHaight', 4, 'The crew broke for lunch. The wall should be done by Sunday.'],
  ['tidewalker', 'boardwalk', 'alvordLake', 5, 'Warm planks, cold water, nowhere to be.'],
  ['fogline', 'forest-path', 'mountSutro', 6, 'Ten minutes from the tram and I can’t hear the city at all.'],
  ['highflyer', 'summit-sunset', 'twinPeaks', 7, 'Worth every step. Bring a jacket.'],
  ['figtree', 'wine-bar', 'divisadero', 8, 'Back room, one bottle, and a drum that anyone may play.'],
  ['earlybird', 'fallen-leaf', 'alamoSquare', 9, 'Everyone is photographing the houses. Look down.'],
  ['wallflower', 'autumn-painting', 'masonic', 10, 'New mural in the alley. Find the girl in the red dress.'],
  ['fogline', 'facade', 'loneMountain', 11, 'Stand right under the entrance and look straight up.'],
  ['earlybird', 'dragonfly', 'mcLarenLodge', 12, 'It held still for exactly one photo.'],
  ['figtree', 'cups', 'coleMarket', 14, 'The juice stall is ready for a crowd.'],
  ['tidewalker', 'forest-stream', 'mountSutro', 16, 'The creek is running again after the rain.'],
  ['newsdesk', 'bird-sculpture', 'ashburyHeights', 18, 'There is a wooden bird above every table in this café.'],
  ['highflyer', 'night-sky', 'dubocePark', 20, 'Tonight’s projection on the side of the rec centre.'],
  ['tidewalker', 'foggy-pier', 'alvordLake', 22, 'There is a lake here, I promise.'],
  ['fogline', 'clock', 'haightAshbury', 25, 'The vintage shop’s clock is never right, and not for sale.'],
  ['highflyer', 'bridge-cables', 'tankHill', 27, 'Not a cloud between the cables. Good flying tomorrow.'],
  ['earlybird', 'lake-at-dusk', 'alvordLake', 29, 'Five minutes before sunrise. Just me and one heron.'],
  ['highflyer', 'kite', 'kiteHill', 31, 'It would be rude not to, with a name like that.'],
  ['wallflower', 'painted-stripes', 'divisadero', 33, 'Same artist as the garage door, surely.'],
  ['figtree', 'dogs-at-window', 'coleMarket', 35, 'These two supervise the market every week.'],
  ['tidewalker', 'fallen-leaf', 'panhandle', 38, 'The whole path crunches.'],
  ['fogline', 'summit-sunset', 'coronaHeights', 41, 'First week here. I think I’ll stay.'],
  ['earlybird', 'forest-path', 'buenaVista', 44, 'Owls call from this stretch at about six.'],
  ['wallflower', 'paint-brushes', 'haightAshbury', 47, 'Open studio today. They hand you a brush at the door.'],
  ['figtree', 'fig', 'coleValley', 50, 'Breakfast, from a neighbour’s tree. With permission.'],
  ['tidewalker', 'rowing-boats', 'alvordLake', 53, 'Boats are in for the night.'],
  ['highflyer', 'dandelions', 'hippieHill', 56, 'My wind gauge.'],
  ['newsdesk', 'autumn-painting', 'lowerHaight', 59, 'The most asked-about wall of the week, up close.'],
  ['fogline', 'wine-bar', 'castro', 62, 'Came in to get out of the rain. Stayed for the whole set.'],
  ['earlybird', 'nuthatch', 'mcLarenLodge', 66, 'Same tree, same bird, third morning running.'],
  ['wallflower', 'night-sky', 'northPanhandle', 70, 'A whole galaxy on a roller shutter. You only see it after closing.'],
  ['figtree', 'cups', 'dubocePark', 74, 'Lemonade stand, run by two very serious eight-year-olds.'],
  ['tidewalker', 'dragonfly', 'alvordLake', 78, 'Dozens of them over the water at noon.'],
  ['highflyer', 'kite', 'alamoSquare', 83, 'Two hundred feet of line out and still climbing.'],
  ['fogline', 'bird-sculpture', 'divisadero', 88, 'Good coffee, better lamps.'],
  ['earlybird', 'forest-stream', 'buenaVista', 93, 'Warblers bathe in the lowest pool. Sit still and wait.'],
  ['wallflower', 'facade', 'castro', 98, 'No paint on this one, and it doesn’t need any.'],
  ['figtree', 'clock', 'coleMarket', 104, 'On the flea table today. Ticks loudly.'],
  ['tidewalker', 'summit-sunset', 'tankHill', 110, 'The quiet alternative to Twin Peaks.'],
  ['newsdesk', 'fallen-leaf', 'loneMountain', 116, 'The maples by the steps have turned.'],
  ['fogline', 'dandelions', 'kiteHill', 122, 'Took a wrong staircase and ended up here.'],
  ['highflyer', 'bridge-cables', 'twinPeaks', 128, 'The wires hum when it gusts.'],
  ['wallflower', 'autumn-painting', 'coleValley', 135, 'Painted on the side of a laundromat, of all things.'],
  ['earlybird', 'dogs-at-window', 'lowerHaight', 142, 'The only others awake at this hour.'],
  ['figtree', 'wine-bar', 'haightAshbury', 150, 'Listening bar upstairs. Ask for the beanbag.'],
  ['tidewalker', 'forest-path', 'coronaHeights', 158, 'The shady way up.'],
  ['newsdesk', 'painted-stripes', 'alamoSquare', 166, 'Not one of the Painted Ladies, but a close relative.'],
  ['tidewalker', 'lake-at-dusk', 'alvordLake', 13, 'Keeping this bench between us.', 'followers'],
  ['earlybird', 'dragonfly', 'mountSutro', 36, 'They hatch by the spring here. Please don’t spread it around.', 'followers'],
  ['wallflower', 'paint-brushes', 'northPanhandle', 15, 'Starting my own wall tomorrow. Nervous.', 'followers'],
  ['figtree', 'fig', 'castro', 64, 'The tree behind the library is ripe. You didn’t hear it from me.', 'followers'],
  ['tidewalker', 'boardwalk', 'hippieHill', 90, 'Where I read the letter.', 'private'],
  ['fogline', 'facade', 'coleValley', 30, 'Interview here on Thursday, side entrance.', 'private'],
  ['highflyer', 'cups', 'panhandle', 100, 'Reminder: sixty of these for the picnic.', 'private'],

  ['farafield', 'mountain-trail', 'innsbruck', 5, 'Twenty minutes by cable car from the old town.'],
  ['farafield', 'autumn-ridge', 'trento', 30, 'The larches have turned all along the ridge.'],
  ['farafield', 'facade', 'basel', 55, 'Missed my train looking at this.'],
  ['farafield', 'painted-stripes', 'berlin', 80, 'More than a kilometre of wall, and I picked the stripes.'],
  ['farafield', 'forest-path', 'stockholm', 105, 'The way to the sauna.'],
  ['farafield', 'lake-at-dusk', 'helsinki', 130, 'Dusk has lasted two hours so far.'],
  ['farafield', 'rowing-boats', 'keswick', 155, 'Last boat back, and the sky did this.'],
  ['farafield', 'summit-sunset', 'bilbao', 180, 'Everyone in the city climbs this on Sundays.'],
  ['farafield', 'fig', 'lisbon', 205, 'Paid for one, was given three.'],
  ['farafield', 'kite', 'capeTown', 250, 'The south-easter does all the work.'],
  ['farafield', 'fallen-leaf', 'kyoto', 300, 'A week late for the peak, and it is still like this.'],
  ['farafield', 'bridge-cables', 'sydney', 350, 'The other bridge. No queue.'],
  ['wallflower', 'paint-brushes', 'buenosAires', 400, 'So this is where the colours come from.'],
  ['figtree', 'cups', 'mexicoCity', 450, 'Aguas frescas, lined up for the lunch rush.'],
  ['earlybird', 'nuthatch', 'newYork', 500, 'Flew across the country to see the same bird.'],
];

/** The source is a photograph that the video zooms into. */
// prettier-ignore
export const VIDEO_ROWS: Row<string>[] = [
  ['tidewalker', 'forest-stream', 'alvordLake', 2, 'Sound on. The cascade behind the pond.'],
  ['highflyer', 'summit-sunset', 'buenaVista', 23, 'The last few seconds of sun from the top.'],
  ['wallflower', 'autumn-painting', 'divisadero', 45, 'Walk up to it slowly and the leaves seem to move.'],
];

// prettier-ignore
export const VOICE_ROWS: Row<SoundName>[] = [
  ['earlybird', 'birdsong', 'mcLarenLodge', 1.5, 'Dawn chorus. Can anyone name the high one?'],
  ['fogline', 'drums', 'hippieHill', 4.5, 'The drum circle, from a safe distance.'],
  ['highflyer', 'wind', 'twinPeaks', 19, 'Today’s wind report, in its own words.'],
  ['figtree', 'chimes', 'wallerStreet', 40, 'Somebody’s porch chimes. I stood here far too long.'],
];
