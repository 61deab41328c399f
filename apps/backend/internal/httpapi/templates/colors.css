/* The colors are those of the app's constants/theme.ts. */
:root {
  --background: #f6f5fc;
  --surface: #ffffff;
  --border: #e4e2f0;
  --text: #1b1a33;
  --text-muted: #5f5e7a;
  --tone: #5a4fe6;
  --tint: #ebe9ff;
}
.menstruation {
  --tone: #c92f5a;
  --tint: #ffeaf0;
  --arc: #f2567f;
}
.follicular {
  --tone: #2f66c4;
  --tint: #e6effe;
  --arc: #7fb0f7;
}
.fertile,
.ovulation {
  --tone: #0a7769;
  --tint: #dbf5f0;
  --arc: #35c4ae;
}
.luteal {
  --arc: #8b84ff;
}
.pms {
  --tone: #9638b0;
  --tint: #f7e8fb;
  --arc: #ce82e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #100f1e;
    --surface: #1c1b31;
    --border: #2f2e4c;
    --text: #f4f3ff;
    --text-muted: #a9a7c6;
    --tone: #9c95ff;
    --tint: #2a2756;
  }
  .menstruation {
    --tone: #ff86a5;
    --tint: #421c2e;
  }
  .follicular {
    --tone: #86b4ff;
    --tint: #1b2b4d;
  }
  .fertile,
  .ovulation {
    --tone: #52d6c1;
    --tint: #12383a;
  }
  .pms {
    --tone: #dd9bf0;
    --tint: #38204a;
  }
}
