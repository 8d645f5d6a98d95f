/* What iOS draws: dialogs, alerts and the Home Screen. */
.system {
  font:
    15px/1.3 system-ui,
    sans-serif;
  h2,
  p {
    margin: 0;
  }
  h2 {
    font-size: 18px;
  }
  button {
    min-height: 46px;
    border: 0;
    border-radius: 23px;
    background: #8884;
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
  button.primary {
    background: #0a6ee0;
    color: #fff;
  }
  .buttons {
    display: flex;
    gap: 8px;
  }
  .buttons button {
    flex: 1;
  }
  .tags {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .tags button {
    background: #0a6ee0;
    color: #fff;
  }
  .clock {
    font: 84px "Outfit-Medium";
    text-align: center;
  }
  .card {
    display: grid;
    flex: none;
    gap: 4px;
    box-sizing: border-box;
    width: 100%;
    padding: 14px 16px;
    border-radius: 22px;
    background: #2c2c34f2;
    color: #fff;
    font-weight: 400;
    text-align: left;
  }
  progress {
    width: 100%;
    accent-color: #b4acff;
  }
}
.scrim {
  position: fixed;
  inset: 0;
  display: flex;
  padding: var(--top-inset) 8px 8px;
  background: #0006;
}
.dialog {
  display: flex;
  flex-direction: column;
  gap: 14px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 24px;
  border-radius: 36px;
  background: light-dark(#f4f4f7, #26262b);
  color: light-dark(#000, #fff);
}
.dialog.alert {
  width: 300px;
  margin: auto;
}
.dialog.sheet {
  width: 100%;
  margin-top: auto;
  text-align: center;
}
.choices {
  overflow-y: auto;
  text-align: left;
  fieldset {
    display: grid;
    grid-template-columns: 1fr 1fr;
    margin: 0 0 12px;
    padding: 0;
    border: 0;
  }
  legend {
    font-weight: 600;
  }
  label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 36px;
  }
}
.banner {
  position: fixed;
  inset: var(--top-inset) 8px auto;
}
.banner .card {
  backdrop-filter: blur(24px) brightness(0.5);
}
.alarm {
  display: flex;
  gap: 12px;
  background: #000;
  color: #fff;
}
.system .alarm button.primary {
  background: #ffb866;
  color: #000;
}
.alarm.banner {
  align-items: center;
  padding: 14px 16px;
  border-radius: 32px;
}
.alarm.banner h2 {
  flex: 1;
}
.alarm.banner button {
  padding: 0 16px;
}
.alarm.full-screen {
  position: fixed;
  inset: 0;
  flex-direction: column;
  padding: 130px 32px 64px;
  text-align: center;
}
.alarm.full-screen .clock {
  flex: 1;
}
.alarm.full-screen button {
  min-height: 64px;
  border-radius: 32px;
  font-size: 20px;
}
.home-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: calc(var(--top-inset) + 12px) 14px calc(var(--bottom-inset) + 16px);
  overflow-y: auto;
  background: linear-gradient(#0c1b2e, #1c4a5c);
  color: #fff;
}
.system .apps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 14px 0;
  margin-top: auto;
  button {
    display: grid;
    justify-items: center;
    gap: 4px;
    padding: 0;
    background: none;
    font-size: 12px;
    font-weight: 400;
  }
  i {
    width: 60px;
    border-radius: 15px;
    background: #5145cd;
    font: 28px/60px "Outfit-SemiBold";
  }
  .shielded i {
    color: transparent;
    filter: grayscale(1) brightness(0.5);
  }
  .shielded::after {
    content: "\F051F";
    position: absolute;
    font: 28px/60px "MaterialDesignIcons";
  }
}
