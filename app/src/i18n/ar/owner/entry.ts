export const entry = {
  entry: {
    title: 'العملية',
    new: {charge: 'دين جديد', payment: 'تسديد جديد'},
    edit: 'تعديل العملية',
    kindAndTime: '{{kind}}، {{time}}',
    owes: 'عليه {{balance}}، والمتاح {{available}}',
    inCredit: 'له {{balance}}، والمتاح {{available}}',
    amount: 'المبلغ',
    note: 'ملاحظة',
    noteHelp: 'يستطيع الزبون رؤية الملاحظة والصورة.',
    addPhoto: 'إضافة صورة',
    removePhoto: 'إزالة الصورة',
    openPhoto: 'عرض الصورة كاملة',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    overLimitTitle: 'تجاوز سقف الدين',
    overLimitHelp:
      'المتاح في حساب {{name, isolate}} هو {{available}}، وهذا الدين {{amount}}. سيُسجَّل بعلامة «فوق السقف».',
    overLimitEditHelp:
      'كان المتاح في حساب {{name, isolate}} وقت تسجيل هذا الدين {{available}}، وقد صار الدين {{amount}}. سيُسجَّل بعلامة «فوق السقف».',
    overLimitConfirm: 'سجّله رغم ذلك',
    notStored:
      'تعذّر تخزين العملية على هذا الجهاز، فلم تُحفظ. أفرغ بعض المساحة وحاول مجددًا.',
    whichDay: 'ما تاريخ اليوم؟',
    wrongClock:
      'رجعت ساعة هذا الجهاز إلى الوراء. اختر تاريخ اليوم لهذه العملية.',
    testHelp: 'تسديد تجريبي. لم يُدفع أي مبلغ ولم يتغير الحساب.',
    earlier: 'قبل التعديل',
    replaced: 'عُدِّلت: {{when}}',
    deleteTitle: 'حذف هذه العملية؟',
    deleteHelp: 'سيُحذف مبلغ {{amount}} من الحساب.',
  },
  calendar: {previous: 'الشهر السابق', next: 'الشهر التالي'},
};
