/** See `mainAreas` for the columns. */
export const BAHRAIN = `
  Manama|المنامة|26.228|50.580|city|Bahrain,البحرين,Bab Al Bahrain,باب البحرين
  Hoora|الحورة|26.233|50.592||Hura
  Gudaibiya|القضيبية|26.224|50.593||Qudaibiya
  Adliya|العدلية|26.215|50.590
  Juffair|الجفير|26.213|50.606||Jufair
  Umm Al Hassam|أم الحصم|26.201|50.590
  Mahooz|الماحوز|26.209|50.586||Mahuz
  Salmaniya|السلمانية|26.219|50.573||Sulmaniya
  Zinj|الزنج|26.210|50.564
  Bilad Al Qadeem|البلاد القديم|26.205|50.555||Khamis,الخميس
  Diplomatic Area|المنطقة الدبلوماسية|26.242|50.590
  Naim|النعيم|26.228|50.567||Noaim
  Seef|السيف|26.240|50.537||ضاحية السيف
  Sanabis|السنابس|26.227|50.549
  Karbabad|كرباباد|26.231|50.528
  Jidhafs|جدحفص|26.218|50.538||Jid Hafs
  Sehla|السهلة|26.205|50.532
  Tubli|توبلي|26.188|50.553
  Jid Ali|جدعلي|26.179|50.563
  Salmabad|سلماباد|26.184|50.522
  Muharraq|المحرق|26.256|50.612|town
  Busaiteen|البسيتين|26.272|50.606
  Dair|الدير|26.284|50.622
  Samaheej|سماهيج|26.282|50.635
  Galali|قلالي|26.272|50.651||Qalali
  Amwaj|أمواج|26.289|50.663||Amwaj Islands,جزر أمواج
  Diyar Al Muharraq|ديار المحرق|26.310|50.635
  Arad|عراد|26.253|50.631
  Hidd|الحد|26.243|50.654||Hadd
  Isa Town|مدينة عيسى|26.173|50.548|town|Madinat Isa
  Zayed Town|مدينة زايد|26.169|50.536
  Aali|عالي|26.157|50.525
  Sanad|سند|26.152|50.582
  Nuwaidrat|النويدرات|26.134|50.598
  Eker|العكر|26.142|50.607||Akr
  Maameer|المعامير|26.132|50.612
  Sitra|سترة|26.155|50.621|town
  Nabih Saleh|النبيه صالح|26.182|50.584
  Riffa|الرفاع|26.130|50.555|town|Rifa
  East Riffa|الرفاع الشرقي|26.120|50.570||Riffa East
  West Riffa|الرفاع الغربي|26.127|50.535||Riffa West
  Awali|عوالي|26.084|50.550
  Askar|عسكر|26.058|50.616
  Jaw|جو|25.999|50.616||Jau
  Durrat Al Bahrain|درة البحرين|25.838|50.605
  Hamad Town|مدينة حمد|26.115|50.505|town|Madinat Hamad
  Dar Kulaib|دار كليب|26.069|50.504
  Zallaq|الزلاق|26.047|50.488
  Malkiya|المالكية|26.097|50.485
  Karzakan|كرزكان|26.115|50.482
  Dumistan|دمستان|26.127|50.480
  Hamala|الهملة|26.145|50.465
  Buri|بوري|26.153|50.500
  Jasra|الجسرة|26.160|50.452
  Janabiya|الجنبية|26.187|50.465
  Saar|سار|26.195|50.485
  Budaiya|البديع|26.214|50.451
  Bani Jamra|بني جمرة|26.209|50.462
  Diraz|الدراز|26.219|50.469||Duraz
  Barbar|باربار|26.228|50.482
  Jannusan|جنوسان|26.229|50.494
  Karranah|كرانة|26.230|50.511
  Shakhura|الشاخورة|26.214|50.506
  Salman Town|مدينة سلمان|26.240|50.465||Madinat Salman,المدينة الشمالية`;
