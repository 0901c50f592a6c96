import LICENSE_TEXTS from "./licenseTexts.json";

const OFL = { name: "SIL Open Font License", paragraphs: LICENSE_TEXTS["OFL-1.1"] };
const MIT = { name: "MIT License", paragraphs: LICENSE_TEXTS.MIT };
const APACHE = { name: "Apache License", paragraphs: LICENSE_TEXTS["Apache-2.0"] };

/**
 * The fonts and models that ship in the app. The npm packages omit the copyright lines of Ionic and
 * of MediaPipe, so those two follow the upstream projects.
 */
export const LICENSED_WORKS = [
  {
    id: "jakarta",
    name: "Plus Jakarta Sans",
    license: OFL,
    copyrights: [
      "Copyright 2020 The Plus Jakarta Sans Project Authors (https://github.com/tokotype/PlusJakartaSans)",
    ],
  },
  {
    id: "plexArabic",
    name: "IBM Plex Sans Arabic",
    license: OFL,
    copyrights: ['Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"'],
  },
  {
    id: "ionicons",
    name: "Ionicons",
    license: MIT,
    copyrights: [
      "Copyright (c) 2015-present Ionic (http://ionic.io/)",
      "Copyright (c) 2015 Joel Arvidsson",
      "Copyright (c) 2020 650 Industries",
    ],
  },
  {
    id: "mediaPipe",
    name: "MediaPipe",
    license: APACHE,
    copyrights: ["Copyright 2019 The MediaPipe Authors."],
  },
];
