@font-face {
  font-family: Raleway;
  font-display: swap;
  src: url('fonts/Raleway-Regular.ttf');
}

@font-face {
  font-family: Raleway;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Raleway-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #7248b3;
  --on-primary: #fff;
  --gradient: linear-gradient(135deg, #8560c8, #7248b3);
  --accent: #7248b3;
  --tint-10: #f7f4fe;
  --tint-20: #eeeafd;
  --tint-30: #e6dffc;
  --page: #f9fafb;
  --card: #fff;
  --card-border: #e5e7eb;
  --input: #f3f4f6;
  --input-border: #d1d5db;
  --text: #111827;
  --text-secondary: #4b5563;
  --info-fill: #dbeafe;
  --info: #1d4ed8;
  --success-fill: #dcfce7;
  --success: #15803d;
  --warning-fill: #fef9c3;
  --warning: #a16207;
  --danger-fill: #fee2e2;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #ac94f4;
    --tint-10: #1e1a29;
    --tint-20: #2c2440;
    --tint-30: #382d55;
    --page: #14111c;
    --card: #1e1a29;
    --card-border: #332d44;
    --input: #262133;
    --input-border: #453d5a;
    --text: #f3f4f6;
    --text-secondary: #c4c0d0;
    --info-fill: #172a4d;
    --info: #93c5fd;
    --success-fill: #14351f;
    --success: #86efac;
    --warning-fill: #3d2e0c;
    --warning: #fde047;
    --danger-fill: #451a1a;
    --danger: #fca5a5;
  }
}
