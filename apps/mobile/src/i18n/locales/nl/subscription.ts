import { type Catalogue } from '../../catalogue';

export const subscription: Catalogue['subscription'] = {
  title: 'Abonnement',
  restore: 'Herstellen',
  notifyAdmins: 'Beheerders inlichten',
  adminsNotified: 'Je beheerders zijn vandaag ingelicht.',
  managed: 'Beheerd door je beheerder',
  administrators: 'Beheerders',
  localStore: 'Lokale facturering: er wordt niets afgeschreven.',
  needsConnection: 'Kopen en wijzigen vereist verbinding.',
  loadFailed: 'De abonnementen konden niet worden geladen.',
  periodUsed: 'Verstreken deel van de periode',
  terms: 'Voorwaarden',
  privacy: 'Privacy',
  seats: { one: '%{count} plaats', other: '%{count} plaatsen' },
  plan: { monthly: '%{seats}, maandelijks', yearly: '%{seats}, jaarlijks' },
  price: { monthly: '%{price} / maand', yearly: '%{price} / jaar' },
  notice: {
    ending: {
      one: 'Nieuwe taken en uitnodigingen pauzeren over %{count} dag.',
      other: 'Nieuwe taken en uitnodigingen pauzeren over %{count} dagen.',
    },
    expired: 'Het abonnement is afgelopen. Nieuwe taken en uitnodigingen zijn gepauzeerd.',
    open: 'Abonnementen',
    renewalFailed: 'De verlenging is mislukt.',
    review: 'Bekijken',
  },
  state: {
    trial: { one: 'Proefperiode · nog %{count} dag', other: 'Proefperiode · nog %{count} dagen' },
    ending: { one: 'Actief · nog %{count} dag', other: 'Actief · nog %{count} dagen' },
    active: 'Actief',
    change_booked: 'Wijziging gepland',
    pending: 'Aankoop in behandeling',
    payment_problem: 'Betaalprobleem',
    expired: 'Verlopen',
  },
  badge: { ends: 'Eindigt %{date}', renews: 'Verlenging %{date}', ended: 'Geëindigd %{date}' },
  explain: {
    trial: 'Daarna blijft alles leesbaar. Nieuwe taken en uitnodigingen pauzeren.',
    ending:
      'Het wordt niet verlengd. Daarna blijft alles leesbaar, maar nieuwe taken en uitnodigingen pauzeren.',
    active: 'Geldt voor iedereen in het bedrijf.',
    change_booked: 'Op %{date} wijzigt het abonnement naar %{plan}. Niemand wordt verwijderd.',
    pending: 'De store wacht op goedkeuring van %{plan}. Tot die tijd verandert er niets.',
    payment_problem:
      'De store kon de verlenging niet afschrijven. Alles werkt tot %{date}; daarna pauzeren nieuwe taken en uitnodigingen.',
    expired: 'Alles blijft leesbaar en bewerkbaar. Nieuwe taken en uitnodigingen zijn gepauzeerd.',
  },
  packs: {
    caption: {
      one: 'Eén abonnement voor het hele bedrijf',
      other: 'Eén abonnement voor je %{count} personen',
    },
    changeCaption: 'Abonnement wijzigen',
    period: 'Factuurperiode',
    monthly: 'Maandelijks',
    yearly: 'Jaarlijks',
    yearlySaving: {
      one: 'Jaarlijks · %{count} maand gratis',
      other: 'Jaarlijks · %{count} maanden gratis',
    },
    tooFew: 'Te weinig voor %{count}',
    current: 'Huidig',
    booked: 'Gepland',
    more: 'Meer plaatsen',
  },
  summary: {
    caption: 'Samenvatting',
    seatsInUse: 'Bezette plaatsen',
    usedOf: '%{used} van %{limit}',
    invited: '%{count} uitgenodigd',
    starts: 'Begint',
    renews: 'Verlenging',
    dueToday: 'Vandaag te betalen',
    prorated: 'Vandaag betaal je alleen het verschil voor de rest van deze periode.',
    fromToday: 'Vanaf vandaag',
    fromDate: 'Vanaf %{date}',
    endsTrial:
      'Het abonnement begint vandaag en beëindigt de proefperiode. De resterende proefdagen komen er niet bij.',
    terms:
      'Volgende betaling op %{date}: %{price}. Wordt verlengd tot je opzegt, en loopt dan door tot het einde van de betaalde periode.',
  },
  current: {
    caption: 'Je abonnement',
    buyer: 'Gekocht door',
    seatsFull:
      'Alle plaatsen zijn bezet. Voeg plaatsen toe zodat uitgenodigde collega’s lid kunnen worden.',
    buyerOnly:
      'Het abonnement staat op het store-account van %{name}, die het als enige kan wijzigen of opzeggen.',
    buyerGone:
      'De koper is geen beheerder meer, maar het abonnement wordt nog via diens store-account verlengd.',
    bookedTooSmall:
      'Het geplande pakket is kleiner dan het bedrijf. Niemand wordt verwijderd, maar na de wijziging kan niemand meer lid worden.',
  },
  actions: {
    subscribe: 'Abonneren',
    upgrade: 'Nu plaatsen toevoegen',
    book: 'Wijzigen bij verlenging',
    keep: 'Abonnement houden',
    retryPayment: 'Opnieuw betalen',
    cancel: 'Abonnement opzeggen',
    resume: 'Abonnement hervatten',
    takeOver: 'Abonnement overnemen',
  },
  cancelSheet: {
    title: 'Abonnement opzeggen?',
    body: 'Alles werkt tot %{date}; daarna pauzeren nieuwe taken en uitnodigingen. Er wordt niets verwijderd.',
    confirm: 'Verlenging uitzetten',
  },
  resumeSheet: {
    title: 'Abonnement hervatten?',
    confirm: 'Verlenging aanzetten',
  },
  storeSheet: { title: 'Lokale store', confirm: 'Bevestigen' },
  outcome: {
    purchased: 'Het abonnement is actief voor het hele bedrijf.',
    scheduled: 'De wijziging gaat in bij de volgende verlenging.',
    pending: 'De aankoop wacht op goedkeuring. Er is nog niets gewijzigd.',
    declined: 'De store heeft de betaling geweigerd. Er is niets gewijzigd.',
    cancelled: 'Aankoop geannuleerd. Er is niets gewijzigd.',
    already_owned:
      'Het bedrijf heeft dit abonnement al of er loopt een aankoop. Er is niets gekocht.',
    restored: 'Je aankoop is hersteld.',
    nothing_found: 'Er is geen aankoop om te herstellen.',
    other_company: 'Je aankoop hoort bij een ander bedrijf en blijft daar.',
    renewal_off:
      'Verlenging staat uit. Het abonnement loopt door tot het einde van de betaalde periode.',
    renewal_on: 'Verlenging staat weer aan.',
    no_answer:
      'De store gaf geen antwoord. Als het is gelukt, zie je het hier en betaal je niet dubbel.',
  },
  history: {
    caption: 'Geschiedenis',
    purchase_pending: 'Aankoop in behandeling',
    purchased: 'Gekocht',
    renewed: 'Verlengd',
    changed: 'Plaatsen toegevoegd',
    change_booked: 'Wijziging gepland',
    renewal_failed: 'Verlenging mislukt',
    recovered: 'Alsnog betaald',
    cancelled: 'Verlenging uitgezet',
    resumed: 'Verlenging aangezet',
    refunded: 'Terugbetaald',
    declined: 'Aankoop geweigerd',
    overridden: 'Ingesteld door de aanbieder',
    approved: 'Aankoop goedgekeurd',
  },
  renewalWarning: {
    own: 'Het abonnement dat je voor %{company} hebt gekocht, wordt nog steeds via je store-account verlengd. Laat het eerst opzeggen als je niet meer wilt betalen. Het bedrijf houdt de betaalde periode.',
    other:
      '%{name} betaalt het abonnement. Het wordt via dat store-account verlengd totdat een beheerder het opzegt of overneemt. Het bedrijf houdt de betaalde periode.',
  },
  export: {
    caption: 'Je gegevens',
    tasks: 'Taken exporteren als CSV',
    'time-entries': 'Uren exporteren als CSV',
  },
};
