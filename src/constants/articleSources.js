/** The citations of each article, by article id. They are never translated. */
export const ARTICLE_SOURCES = {
  posture: [
    {
      title: "Physiotherapist perceptions of optimal sitting and standing posture",
      byline: "Korakakis et al., 2019",
      url: "https://doi.org/10.1016/j.msksp.2018.11.004",
    },
    {
      title: "“Sit Up Straight”: Time to Re-evaluate",
      byline: "Slater et al., JOSPT, 2019",
      url: "https://doi.org/10.2519/jospt.2019.0610",
    },
    {
      title:
        "Is neck posture subgroup in late adolescence a risk factor for persistent neck pain in young adults?",
      byline: "Richards et al., Physical Therapy, 2021",
      url: "https://doi.org/10.1093/ptj/pzab007",
    },
  ],
  load: [
    {
      title:
        "Assessment of stresses in the cervical spine caused by posture and position of the head",
      byline: "Hansraj, Surgical Technology International, 2014",
      url: "https://pubmed.ncbi.nlm.nih.gov/25393825/",
    },
    {
      title: "The relationship between forward head posture and neck pain",
      byline: "Mahmoud et al., Current Reviews in Musculoskeletal Medicine, 2019",
      url: "https://doi.org/10.1007/s12178-019-09594-y",
    },
    {
      title: "Text neck and neck pain in 18-21-year-old young adults",
      byline: "Damasceno et al., European Spine Journal, 2018",
      url: "https://doi.org/10.1007/s00586-017-5444-5",
    },
    {
      title:
        "Neck posture clusters and their association with biopsychosocial factors and neck pain in Australian adolescents",
      byline: "Richards et al., Physical Therapy, 2016",
      url: "https://pubmed.ncbi.nlm.nih.gov/27174256/",
    },
  ],
  breaks: [
    {
      title:
        "Effects of an active break and postural shift intervention on preventing neck and low-back pain among high-risk office workers",
      byline: "Waongenngarm et al., Scand J Work Environ Health, 2021",
      url: "https://doi.org/10.5271/sjweh.3949",
    },
    {
      title:
        "Work-break schedules for preventing musculoskeletal symptoms and disorders in healthy workers",
      byline: "Luger et al., Cochrane review, 2019",
      url: "https://doi.org/10.1002/14651858.CD012886.pub2",
    },
    {
      title: "“Give me a break!”",
      byline: "Albulescu et al., PLOS ONE, 2022",
      url: "https://doi.org/10.1371/journal.pone.0272460",
    },
    {
      title: "World Health Organization guidelines",
      byline: "Bull et al., Br J Sports Med, 2020",
      url: "https://pmc.ncbi.nlm.nih.gov/articles/PMC7719906",
    },
  ],
  cues: [
    {
      title: "Influence of the wearable posture correction sensor on head and neck posture",
      byline: "Ailneni et al., Work, 2019",
      url: "https://doi.org/10.3233/WOR-182839",
    },
    {
      title:
        "Immediate effects of real-time postural biofeedback on spinal posture, muscle activity, and perceived pain severity in adults with neck pain",
      byline: "Kuo et al., Gait & Posture, 2019",
      url: "https://doi.org/10.1016/j.gaitpost.2018.10.021",
    },
    {
      title:
        "Evidence for the effectiveness of feedback from wearable inertial sensors during work-related activities",
      byline: "Lee et al., Sensors, 2021",
      url: "https://doi.org/10.3390/s21196377",
    },
    {
      title: "How are habits formed",
      byline: "Lally et al., European Journal of Social Psychology, 2010",
      url: "https://doi.org/10.1002/ejsp.674",
    },
  ],
  desk: [
    {
      title: "Good posture when using display screen equipment",
      byline: "UK Health and Safety Executive, 2022",
      url: "https://www.hse.gov.uk/MSD/dse/good-posture.htm",
    },
    {
      title: "Monitor guidance",
      byline: "Cal/OSHA",
      url: "http://www.dir.ca.gov/dosh/dosh_publications/page26.html",
    },
    {
      title: "Gravitational demand on the neck musculature during tablet computer use",
      byline: "Vasavada et al., Ergonomics, 2015",
      url: "https://www.ncbi.nlm.nih.gov/pubmed/25643042",
    },
    {
      title: "Workplace-based interventions for neck pain in office workers",
      byline: "Chen et al., Physical Therapy, 2018",
      url: "https://doi.org/10.1093/ptj/pzx101",
    },
  ],
  exercise: [
    {
      title: "Exercises for mechanical neck disorders",
      byline: "Gross et al., Cochrane review, 2015",
      url: "https://doi.org/10.1002/14651858.CD004250.pub5",
    },
    {
      title:
        "Effectiveness of small daily amounts of progressive resistance training for frequent neck/shoulder pain",
      byline: "Andersen et al., Pain, 2011",
      url: "https://doi.org/10.1016/j.pain.2010.11.016",
    },
    {
      title: "Neck pain: when to see a doctor",
      byline: "Mayo Clinic, 2012",
      url: "http://www.mayoclinic.org/symptoms/neck-pain/basics/when-to-see-doctor/sym-20050882",
    },
    {
      title: "Neck pain",
      byline: "Sheffield Aches and Pains",
      url: "https://sheffieldachesandpains.com/conditions/neck-pain",
    },
  ],
};
