#!/usr/bin/env bash
# Records the raw output of real programs in a 47 x 30 pane, for test/e2e/terminal-tmux.spec.ts.
# Each recording stops while its program is still on screen. Needs tmux, vim, less and htop.
set -euo pipefail

output_directory=$(cd "$(dirname "$0")" && pwd)
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT
cd "$work_directory"
cp "$output_directory/../../src/lib/terminal/input/key-encoding.ts" sample.ts

run_tmux() {
  env -i PATH="$PATH" HOME="$work_directory" LANG=C.UTF-8 tmux -u -S socket -f /dev/null "$@"
}

# Usage: record_program NAME COMMAND [KEY...]
record_program() {
  local name=$1 command=$2
  shift 2
  run_tmux new-session -d -x 47 -y 30 "sleep 1; $command; sleep 60" \; \
    pipe-pane "cat > '$output_directory/$name.ansi'"
  sleep 3
  for key in "$@"; do
    run_tmux send-keys "$key"
    sleep 0.4
  done
  run_tmux pipe-pane \; kill-server
  sleep 1
}

cat > wide-characters.txt <<'TEXT'
你好，世界 こんにちは 안녕하세요 end
ｆｕｌｌ ｗｉｄｔｈ | é ñ ü ß Ж λ | 😀 🚀 ✅ end
a一二三四五六七八九十一二三四五六七八九十一二三四五六七八九十 wraps
TEXT
printf 'combining e\314\201 a\314\210 end\n上書きされる\rab\n' >> wide-characters.txt

cat > line-drawing.txt <<'TEXT'
┌──────┬──────┐ ╔══════╗ ╭──────╮
│ name │ size │ ║ both ║ │ soft │
├──────┼──────┤ ╠══════╣ ├──────┤
│ ▁▂▃▄ │ █▓▒░ │ ║ ████ ║ │ ▀▀▄▄ │
└──────┴──────┘ ╚══════╝ ╰──────╯
TEXT
printf '\033(0lqqwqqk\nx  x  x\nmqqvqqj\033(B ASCII again\n' >> line-drawing.txt

record_program vim "vim -u DEFAULTS -i NONE -n -c 'set number' sample.ts" \
  C-f C-e C-e C-y dd O "inserted line" Escape ":split" Enter G
record_program less "less -N sample.ts" Space j j k "/ESCAPE" Enter
record_program htop 'exec htop --delay 5 --pid $$' F5 F5 F6 Down
record_program wide-characters "cat wide-characters.txt"
record_program line-drawing "cat line-drawing.txt"
