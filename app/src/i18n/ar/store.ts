const weekday = {
  '0': 'الاثنين',
  '1': 'الثلاثاء',
  '2': 'الأربعاء',
  '3': 'الخميس',
  '4': 'الجمعة',
  '5': 'السبت',
  '6': 'الأحد',
};

export const store = {
  category: {
    grocery: 'بقالة',
    bakery: 'مخبز',
    butcher: 'ملحمة',
    produce: 'خضار وفواكه',
    pharmacy: 'صيدلية',
    restaurant: 'مطعم',
    cafe: 'مقهى',
    laundry: 'مغسلة',
    hardware: 'مواد بناء',
    stationery: 'قرطاسية',
    electronics: 'إلكترونيات',
    clothing: 'ملابس',
    other: 'محل آخر',
  },
  weekday,
  weekdayShort: weekday,
  occasion: {
    ramadan: 'رمضان',
    fitr: 'عيد الفطر',
    adha: 'عيد الأضحى',
    other: 'دوام خاص',
  },
  open: {
    until: 'مفتوح حتى {{time}}',
    opensAt: 'يفتح {{time}}',
    opensTomorrow: 'يفتح غدًا {{time}}',
    opensOn: 'يفتح {{day}} الساعة {{time}}',
  },
  card: {
    call: 'اتصال',
    directions: 'الاتجاهات',
    cannotCall: 'لا يمكن الاتصال من هذا الجهاز. الرقم {{phone}}.',
    noMapApp: 'لا يوجد تطبيق خرائط على هذا الجهاز.',
    map: 'خريطة {{name, isolate}}',
    hours: 'أوقات الدوام: {{line}}',
    // A middle dot would read as the Arabic zero.
    and: '، ',
  },
  hours: {
    range: '{{from}} – {{to}}',
    midnight: 'منتصف الليل',
    allDay: 'مفتوح طوال اليوم',
    closed: 'مغلق',
    everyDay: 'كل يوم',
  },
};
