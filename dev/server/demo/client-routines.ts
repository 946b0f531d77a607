import type { ClientKey } from './clients.ts';

/** The text from which a client's shifts, notes and reports are built. */
interface ClientRoutine {
  tasks: string[];
  coordinatorNotes: string;
  workerNotes: string[];
  summaries: string[];
  handover: string;
  /** Empty when the client takes no medication during shifts. */
  medication: string;
}

export const CLIENT_ROUTINES: Record<ClientKey, ClientRoutine> = {
  jack: {
    tasks: ['Personal care and a meal', 'Hydrotherapy'],
    coordinatorNotes: 'His pool pass is on the hook by the door.',
    workerNotes: [
      'Jack made his own toast today.',
      'Jack tapped on at the bus stop without a prompt.',
      'Chose pasta from the picture board and stirred the sauce himself.',
    ],
    summaries: [
      'A settled shift. Jack swam four laps.',
      'Jack was tired after the pool, so we had a quiet finish at home.',
    ],
    handover: 'His swimmers are on the line. Please pack them next time.',
    medication: 'Levetiracetam 500 mg from the Webster-pak, with food',
  },
  elena: {
    tasks: ['Transfer and stretches', 'Prepare dinner'],
    coordinatorNotes: 'Side gate code is with Marco.',
    workerNotes: [
      'Elena talked me through her minestrone. Three portions are in the freezer.',
      'Set up the laptop and lamp for her class.',
    ],
    summaries: [
      'Transfers went smoothly and Elena had plenty of energy.',
      'A warm day, so we kept the blinds down and took it slowly.',
    ],
    handover: 'The hoist battery was low. It is on the charger in the hall.',
    medication: '',
  },
  sam: {
    tasks: ['Personal care', 'Skin check', 'Charge the wheelchair'],
    coordinatorNotes: 'Park in the driveway, clear of the ramp.',
    workerNotes: [
      'Skin check done, with no redness.',
      'Sam asked for an extra pillow under his left knee.',
    ],
    summaries: [
      'Sam was comfortable and in good spirits.',
      'All routines done. Sam talked about going back to work.',
    ],
    handover: 'Down to the last box of gloves. Adaeze has ordered more.',
    medication: 'Baclofen 10 mg from the Webster-pak',
  },
  priya: {
    tasks: ['Plan the day together', 'Travel to TAFE', 'Studio time'],
    coordinatorNotes: 'Text Priya when you are five minutes away.',
    workerNotes: [
      'Priya finished her linocut and photographed it for her portfolio.',
      'The train was crowded, so Priya chose to wait for the next one.',
    ],
    summaries: [
      'A productive day. Priya led the whole trip.',
      'Priya took two quiet breaks and got her assignment in.',
    ],
    handover: 'Her class has moved to room 2.14. She knows, but likes a reminder.',
    medication: '',
  },
  george: {
    tasks: ['Shower and dress', 'Speech practice', 'Walk to the cafe'],
    coordinatorNotes: '',
    workerNotes: [
      'George ordered his coffee himself.',
      'Twenty minutes of speech cards, then we staked the tomatoes.',
    ],
    summaries: [
      'Steady on his feet and keen to talk.',
      'George was frustrated with words at first, and cheered up in the garden.',
    ],
    handover: 'The footpath on Correa St is dug up. Go by the park.',
    medication: 'Warfarin as charted in the Webster-pak',
  },
  aisha: {
    tasks: ['Read and sort the mail', 'Route practice'],
    coordinatorNotes: '',
    workerNotes: [
      'Practised the station to the office. Aisha found the lift first go.',
      "Labelled the week's groceries.",
    ],
    summaries: [
      'Aisha needed no prompts on the route.',
      'Paperwork done, then a 4 km training run.',
    ],
    handover: 'One letter from the council still needs a reply.',
    medication: '',
  },
  liam: {
    tasks: ['Budget for the week', 'Cook a gluten-free meal'],
    coordinatorNotes: '',
    workerNotes: [
      'Liam counted his own change at the shops.',
      'Made tacos for the family. Liam checked every label.',
    ],
    summaries: [
      'Lots of laughs, and Liam stayed within his budget.',
      'Liam crossed at the lights each time with no prompt.',
    ],
    handover: 'He wants to try the fried rice recipe next.',
    medication: '',
  },
  wei: {
    tasks: ['Update the whiteboard', 'Walk to school', 'Check glucose'],
    coordinatorNotes: '',
    workerNotes: [
      'Wei added two appointments to his calendar himself.',
      'Glucose 6.8 before our walk.',
    ],
    summaries: [
      'Wei remembered the whole route.',
      'Needed an extra rest, then finished everything on the board.',
    ],
    handover: 'Dentist next week is on the whiteboard.',
    medication: '',
  },
  margaret: {
    tasks: ['Medication prompt', 'Housework', 'Groceries'],
    coordinatorNotes: 'Allow extra time for her to reach the door.',
    workerNotes: [
      'Moved the hall rug, with her agreement, as the walker catches on it.',
      'Margaret rehearsed her choir part while we folded the washing.',
    ],
    summaries: [
      'Moving well today, with no freezing.',
      'A little stiff early on, and better after her tablets.',
    ],
    handover: "The walker's left brake is loose. Claire has booked a repair.",
    medication: 'Levodopa 100 mg from the Webster-pak, on time',
  },
  tane: {
    tasks: ['Personal care', 'Mealtime support', 'Podcast editing'],
    coordinatorNotes: 'Read the mealtime plan before your first shift.',
    workerNotes: [
      'Tane scripted the opening of his next episode.',
      'No coughing at lunch. Sat upright afterwards.',
    ],
    summaries: [
      'Tane was in great form and full of footy tips.',
      'Recalibrated the eye-gaze device, then a good editing session.',
    ],
    handover: 'A new tin of thickener is in the pantry.',
    medication: '',
  },
  chloe: {
    tasks: ['Errands', 'Community garden'],
    coordinatorNotes: '',
    workerNotes: [
      'Chloe chatted with two other volunteers.',
      'We went two stops on the train, as she had planned.',
    ],
    summaries: [
      'Chloe said she felt proud of today.',
      'A quieter day. We had tea and planned the week.',
    ],
    handover: 'She would like to start with a walk next time.',
    medication: '',
  },
  omar: {
    tasks: ['Visual schedule', 'Swimming lesson'],
    coordinatorNotes: '',
    workerNotes: [
      'Omar swam 15 metres without stopping.',
      'Asked for a break on his tablet, and came back after five minutes.',
    ],
    summaries: [
      'Calm and happy throughout.',
      'The pool was noisy, so we finished early and went to the park.',
    ],
    handover: 'The tablet charger is in his swim bag.',
    medication: '',
  },
  ruth: {
    tasks: ['Phone calls and bookings', 'Craft group'],
    coordinatorNotes: '',
    workerNotes: [
      'Booked an interpreter for her GP visit.',
      'Ruth taught six people to bind a quilt.',
    ],
    summaries: ["Everything on Ruth's list is done.", 'A social day that Ruth really enjoyed.'],
    handover: 'The interpreter has yet to confirm.',
    medication: '',
  },
  ben: {
    tasks: ['Cook a meal together', 'Laundry', 'Check the CPAP mask'],
    coordinatorNotes: 'The staff room is at the end of the hall.',
    workerNotes: [
      'Ben put $20 in his holiday jar.',
      'Ben cooked sausages and salad with two prompts.',
    ],
    summaries: [
      'Ben was relaxed and followed his routine.',
      'Ben showed me his bowling scores, and is nearly at 120.',
    ],
    handover: 'His bowling shirt is in the dryer.',
    medication: '',
  },
  nina: {
    tasks: ['Housework', 'Groceries'],
    coordinatorNotes: '',
    workerNotes: [
      'Changed the beds and put the shopping away.',
      'Nina glazed two bowls while I did the floors.',
    ],
    summaries: ['Nina paced herself well.', 'Low energy today, so we did the essentials.'],
    handover: 'She would like the oven cleaned next visit.',
    medication: '',
  },
};
