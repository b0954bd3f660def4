export const premium = {
  premium: {
    title: 'Langfrei Premium',
    badge: 'Premium',
    active: 'Freigeschaltet',
    sample: 'Dein ganzes Jahr {{year}} im Jahresplan',
    features: {
      budget: {
        title: 'Bis zu {{premium}} Tage planen',
        text: 'Statt {{free}}, für Brücken und den Jahresplan',
      },
      scenarios: {
        title: 'Szenarien',
        text: 'Pläne speichern und vergleichen',
      },
      pay: {
        title: 'Urlaubsentgelt und Abgeltung',
        text: 'Was dein Urlaub in Euro wert ist',
      },
      noAds: {
        title: 'Keine Werbung',
        text: 'Für immer',
      },
    },
    oneTime: 'Einmal zahlen, kein Abo',
    buy: 'Für {{price}} kaufen',
    loadingPrice: 'Preis wird geladen',
    restore: 'Kauf wiederherstellen',
    askingStore: 'Anfrage beim Store läuft …',
    unlocked: 'Premium ist freigeschaltet',
    unlockedText: 'Danke! Ab jetzt stehen dir alle Funktionen offen, dauerhaft und ohne Werbung.',
    notForSale: 'In dieser Version gibt es nichts zu kaufen',
    notForSaleText:
      'Sie ist mit keinem App-Store verbunden. Alle kostenlosen Funktionen kannst du wie gewohnt nutzen.',
    outcomes: {
      restored: 'Kauf wiederhergestellt',
      pending: 'Dein Kauf ist noch nicht bestätigt',
      refused: 'Der Kauf wurde nicht abgeschlossen',
      unreachable: 'Keine Verbindung, versuch es später noch einmal',
      none: 'Kein Kauf gefunden',
    },
    outcomeHints: {
      pending:
        'Premium wird freigeschaltet, sobald der Store ihn bestätigt. Langfrei fragt nach, wenn du die App wieder öffnest.',
      refused: 'Du kannst die kostenlosen Funktionen weiter nutzen oder es noch einmal versuchen.',
      unreachable: 'Nur der Kauf braucht den Store. Alles andere funktioniert offline.',
      none: 'Prüfe, ob du im Store mit dem Konto angemeldet bist, mit dem du gekauft hast.',
    },
  },
  consent: {
    title: 'Werbung',
    question: 'Darf Langfrei Werbung zeigen?',
    text: 'Werbung finanziert die kostenlose Version. Wenn du zustimmst, dürfen Werbepartner Gerätekennungen und deine Einwilligung verarbeiten. Deine Urlaubsdaten bekommen sie nie.',
    allow: 'Werbung erlauben',
    deny: 'Werbung ablehnen',
    footnote:
      'Die App funktioniert in beiden Fällen gleich. Du kannst deine Wahl jederzeit in den Einstellungen ändern.',
    premium: 'Mit Premium siehst du keine Werbung',
    states: {
      granted: 'Du hast Werbung erlaubt',
      denied: 'Du hast Werbung abgelehnt',
      unset: 'Du hast noch nicht gewählt',
    },
  },
};
