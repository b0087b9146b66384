/** See `mainAreas` for the columns. */
export const KUWAIT = `
  Kuwait City|مدينة الكويت|29.376|47.977|city|Kuwait,الكويت,العاصمة,الديرة,Mubarakiya,المباركية
  Sharq|شرق|29.381|47.991
  Qibla|القبلة|29.367|47.967||Jibla,جبلة,Salhiya,الصالحية
  Mirqab|المرقاب|29.367|47.983||Murqab
  Dasman|دسمان|29.387|48.000
  Bneid Al Qar|بنيد القار|29.374|48.005||Bneid Al Gar
  Dasma|الدسمة|29.365|48.002
  Daiya|الدعية|29.358|48.014
  Mansouriya|المنصورية|29.357|47.995
  Qadsiya|القادسية|29.348|48.004
  Abdullah Al Salem|ضاحية عبدالله السالم|29.352|47.983||Dahiya,الضاحية
  Nuzha|النزهة|29.341|47.993
  Faiha|الفيحاء|29.340|47.978
  Shamiya|الشامية|29.351|47.965
  Kaifan|كيفان|29.338|47.960||Keifan
  Khaldiya|الخالدية|29.325|47.964
  Adailiya|العديلية|29.327|47.982||Udailiya
  Rawda|الروضة|29.330|47.998||Rawdah
  Surra|السرة|29.313|48.008
  Qortuba|قرطبة|29.313|47.986||Qurtuba,Cordoba
  Yarmouk|اليرموك|29.312|47.969
  Shuwaikh|الشويخ|29.353|47.953
  Shuwaikh Industrial|الشويخ الصناعية|29.330|47.938
  Granada|غرناطة|29.315|47.878||Ghirnata
  Sulaibikhat|الصليبيخات|29.317|47.848
  Doha|الدوحة|29.322|47.815
  Nahda|النهضة|29.302|47.857||Nahdha
  Qairawan|القيروان|29.303|47.800
  Jaber Al Ahmad|جابر الأحمد|29.345|47.760
  Hawalli|حولي|29.337|48.022|town|Hawally,Nugra,النقرة
  Maidan Hawalli|ميدان حولي|29.337|48.040||Maidan Hawally
  Salmiya|السالمية|29.334|48.070|town|Salmiyah,Salmiyya,Salimiyah
  Shaab|الشعب|29.350|48.027
  Jabriya|الجابرية|29.320|48.030
  Rumaithiya|الرميثية|29.315|48.073
  Bidaa|البدع|29.316|48.089||Bida
  Salwa|سلوى|29.293|48.079
  Bayan|بيان|29.301|48.048
  Mishref|مشرف|29.278|48.068||Mishrif
  Mubarak Al Abdullah|مبارك العبدالله|29.277|48.047||West Mishref,غرب مشرف
  Salam|السلام|29.296|48.015
  Hitteen|حطين|29.284|48.020||Hateen,Hittin
  Shuhada|الشهداء|29.272|48.030
  Zahra|الزهراء|29.275|48.000||South Surra,Janub as Surrah,جنوب السرة
  Siddiq|الصديق|29.293|47.993||Siddeeq
  Farwaniya|الفروانية|29.277|47.958|town|Farwaniyah
  Khaitan|خيطان|29.285|47.974||Kheitan,Abraq Khaitan,أبرق خيطان
  Omariya|العمرية|29.297|47.955||Umariya
  Rabiya|الرابية|29.295|47.936||Rabia
  Rehab|الرحاب|29.285|47.935||Rihab
  Ishbiliya|إشبيلية|29.273|47.938
  Jleeb Al Shuyoukh|جليب الشيوخ|29.258|47.930||Jleeb,الجليب,Abbasiya,العباسية,Hasawi,الحساوي
  Dajeej|الضجيج|29.262|47.964||Dhajeej
  Rai|الري|29.309|47.942
  Riggae|الرقعي|29.306|47.915||Riggai,Rigai
  Andalus|الأندلس|29.303|47.885||Andalous
  Ardiya|العارضية|29.290|47.898||Ardhiya
  Firdous|الفردوس|29.284|47.874||Ferdous
  Sabah Al Nasser|صباح الناصر|29.270|47.884
  Abdullah Al Mubarak|عبدالله المبارك|29.243|47.902||West Jleeb,غرب الجليب
  West Abdullah Al Mubarak|غرب عبدالله المبارك|29.240|47.855
  Sabah Al Salem|صباح السالم|29.256|48.064
  Messila|المسيلة|29.262|48.090||Maseela
  Masayel|المسايل|29.239|48.088
  Adan|العدان|29.231|48.068
  Qusour|القصور|29.215|48.074
  Qurain|القرين|29.202|48.078||Grain
  Mubarak Al Kabeer|مبارك الكبير|29.189|48.085|town
  Fnaitees|الفنيطيس|29.222|48.097||Funaitees
  Abu Ftaira|أبو فطيرة|29.198|48.102||Abu Fatira
  Abu Al Hasaniya|أبو الحصانية|29.200|48.113
  Sabhan|صبحان|29.232|48.005||Subhan
  Ahmadi|الأحمدي|29.083|48.075|town
  Fintas|الفنطاس|29.172|48.120
  Egaila|العقيلة|29.170|48.100||Eqaila,Aqila
  Jaber Al Ali|جابر العلي|29.168|48.083
  Dhaher|الظهر|29.164|48.063||Daher
  Mahboula|المهبولة|29.148|48.121||Mahbula
  Riqqa|الرقة|29.148|48.103||Rigga
  Hadiya|هدية|29.145|48.088
  Abu Halifa|أبو حليفة|29.129|48.126
  Fahad Al Ahmad|فهد الأحمد|29.128|48.105
  Mangaf|المنقف|29.104|48.129||Manqaf
  Sabahiya|الصباحية|29.106|48.106
  Fahaheel|الفحيحيل|29.082|48.130|town|Fahahil
  Ali Sabah Al Salem|علي صباح السالم|28.958|48.155||Umm Al Hayman,أم الهيمان
  Sabah Al Ahmad|صباح الأحمد|28.790|48.065|town
  Khiran|الخيران|28.655|48.380||Khairan
  Wafra|الوفرة|28.570|48.070
  Jahra|الجهراء|29.342|47.675|town|الجهرا,الجهره
  Qasr|القصر|29.341|47.696
  Naeem|النعيم|29.331|47.694
  Taima|تيماء|29.328|47.682
  Naseem|النسيم|29.320|47.674
  Oyoun|العيون|29.329|47.657
  Waha|الواحة|29.343|47.657
  Saad Al Abdullah|سعد العبدالله|29.312|47.718
  Sulaibiya|الصليبية|29.285|47.825
  Mutlaa|المطلاع|29.470|47.600||Mutla
  Kabd|كبد|29.100|47.740||Kabed
  Abdali|العبدلي|30.020|47.730||Abdally`;
