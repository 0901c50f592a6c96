// The figure's drawing, in a square of 320 units around a disc of radius 138. `color` names a part
// in FIGURE_COLORS, and a part with a `strokeWidth` is a line.
export const FIGURE_CENTER = { x: 160, y: 160 };
export const DISC_RADIUS = 138;

export const NECK = {
  pivot: { x: 148, y: 214 },
  rotationPerDeg: 0.9,
  parts: [
    {
      color: "neck",
      path: "M131 128C136 160 134 182 122 206L126 232L176 232C170 204 170 186 178 150Z",
    },
  ],
};

export const HEAD = {
  pivot: { x: 152, y: 136 },
  rotationPerDeg: 0.35,
  parts: [
    {
      color: "face",
      path: "M112 104C112 74 134 56 162 56C188 56 204 73 205 97C205 103 204 106 206 111L214 127C216 131 213 134 207 135C206 139 207 142 206 146C205 150 204 152 204 156C204 166 196 171 185 169C168 166 152 158 143 146C124 140 112 124 112 104Z",
    },
    {
      color: "hair",
      path: "M106 104C104 70 130 48 163 48C189 48 208 61 210 80C198 88 180 86 168 88C163 95 163 104 160 112C150 104 140 112 143 124C142 134 137 142 131 146C116 138 107 122 106 104Z",
    },
    { color: "neck", path: "M143 120a9 12 0 1 0 18 0a9 12 0 1 0 -18 0Z" },
    { color: "features", path: "M183 109Q189 114 195 109", strokeWidth: 2.6 },
    { color: "features", path: "M194 144Q199 148 205 147", strokeWidth: 2.2, opacity: 0.6 },
  ],
};

export const TORSO = {
  pivot: { x: 150, y: 320 },
  rotationPerDeg: 0.22,
  parts: [
    {
      color: "torso",
      path: "M123 194C138 204 158 212 176 212C196 232 210 262 212 320L92 320C86 262 94 218 123 194Z",
    },
    { color: "arm", path: "M116 320C112 284 112 238 141 236C168 236 170 282 168 320Z" },
  ],
};

export const EARBUD_PARTS = [
  { color: "earbud", path: "M148.5 121a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0Z" },
  { color: "earbud", path: "M155 123L159 136", strokeWidth: 4.5 },
];

export const REFERENCE_LINE_PATH = "M156 22V60";
export const NEUTRAL_OUTLINE_PATH =
  "M131 146C116 138 107 122 106 104C104 70 130 48 163 48C189 48 208 61 210 80";
