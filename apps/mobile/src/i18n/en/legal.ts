const privacy = {
  title: 'Privacy policy',
  heading: 'Your data is yours',
  intro:
    'No ads, no trackers and no analytics. We never sell your data, and we use it only to run Tidelle for you.',
  sections: {
    collection: {
      title: 'What we store',
      items: [
        'Your email or Apple sign-in, and your display name if you choose one.',
        'What you log or import: periods, flow, moods, symptoms, notes and habits. We ask for your consent first.',
        'Your settings and time zone.',
        'Your Circle posts, reports and blocks.',
        'Your share links and, while you have one, the predicted dates it shows.',
        'Encrypted access keys, if you use Apple sign-in or Google Calendar.',
        'When you delete a log or a period, we keep its date and nothing else, so your other phones delete it too.',
        'Your plan, its dates and the store’s purchase number. We never see your card.',
      ],
    },
    access: {
      title: 'Who can read it',
      body: 'Your logs sync to Tidelle’s server over an encrypted connection. They are not end-to-end encrypted: the people who run Tidelle can read synced data in its database, and the law can require them to hand it over.',
    },
    device: {
      title: 'On your phone',
      body: 'Your logs are encrypted with a key that stays on this phone, so a phone backup can’t reveal them. Predictions, reminders and reports are made on the phone. A file you export is not encrypted, so choose with care where it goes.',
    },
    circle: {
      title: 'In the Circle',
      body: 'Everyone with a Tidelle account can read your posts. Members and moderators never see who wrote an anonymous one. The database does link it to you, so that you can delete it and we can stop abuse.',
    },
    sharing: {
      title: 'Share links',
      body: 'Anyone with your link sees your phase and predicted dates, never your name, logs or notes. Turning a link off ends that at once.',
    },
    providers: {
      title: 'Other companies',
      items: [
        'A hosting provider runs our server, and an email provider delivers your sign-in codes.',
        'Apple or Google takes your payment, and Apple confirms who you are if you sign in with it. Neither receives what you log.',
        'If you connect Google Calendar, we read event titles and times, and never change them. Our server keeps them for up to 24 hours, and your phone removes older ones when you open Tidelle.',
      ],
    },
    logging: {
      title: 'Technical records',
      body: 'The server records the kind of each request and whether it worked, without your email, notes or posts. To stop abuse, it keeps a scrambled form of your email and network address for about a day after a sign-in attempt.',
    },
    control: {
      title: 'Your choices',
      items: [
        'Correct or export your logs at any time, for free.',
        'We keep your data until you delete your account in Settings. That also withdraws your consent.',
        'Deleting removes your logs, posts and links from our database straight away. We keep a random account number, so your other phones erase their copies too.',
        'Backups, and the Apple or Google keys we need to end those connections, are gone within 30 days. Moderation decisions stay, with no link to you.',
        'You can complain to the data protection authority where you live.',
      ],
    },
  },
} as const;

const terms = {
  title: 'Terms of use',
  heading: 'What we agree on',
  intro: 'By using Tidelle you accept these terms. They don’t limit your legal rights.',
  sections: {
    account: {
      title: 'Your account',
      body: 'An account is for one person. Keep your email and phone secure, because they open it. If you’re too young to consent to the use of your data where you live, a parent or guardian has to agree first.',
    },
    premium: {
      title: 'Premium',
      items: [
        'Cycle tracking, daily logs, three habits, some sounds and reading the Circle are free. So are export, import and deletion.',
        'Premium is billed monthly or yearly by the App Store or Google Play, at the price shown before you confirm.',
        'It renews automatically unless you cancel in the store at least 24 hours before the renewal date.',
        'A subscription belongs to one Tidelle account and works on all of its devices.',
      ],
    },
    cancellation: {
      title: 'Cancelling and refunds',
      items: [
        'After cancelling, you keep Premium until the time you paid for ends.',
        'Removing the app or your account doesn’t cancel a subscription.',
        'The store handles refunds. A refund ends Premium.',
        'When Premium ends, your logs stay and your habits keep working. Share links pause, and are turned off after 30 days.',
      ],
    },
    circle: {
      title: 'The Circle',
      body: 'Harassment, hate, spam, dangerous advice and other people’s private details are not allowed. Moderators can hide posts and suspend posting. Posts are personal experience, not medical advice, and the Circle is not an emergency service.',
    },
    content: {
      title: 'Who owns what',
      body: 'What you log and post stays yours. You let us store it, and show your posts in the Circle, until you delete it. Tidelle’s sounds and design are for your personal use.',
    },
    availability: {
      title: 'Limits and changes',
      body: 'Predictions can be wrong, reminders can be delayed by your phone, and online features are sometimes unavailable. If these terms change, this page shows the new date. You can take your data and leave at any time.',
    },
  },
} as const;

export const legal = {
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  contactTitle: 'Questions or requests',
  updatedOn: 'Updated {{date}}',
  privacy,
  terms,
} as const;
