import { HELPER_LOG_LINE_COUNT } from '../../constants';

export type HelperTask =
  | `read_${'overview' | 'services' | 'containers' | 'disks' | 'processes'}`
  | `read_${'service' | 'container'}_log`
  | `restart_${'service' | 'container'}`
  | 'reboot_host';

/**
 * Means the same in sh, csh and fish, and holds no text from the host; the script goes to stdin.
 * The PATH of an SSH command often lacks the directories of reboot and docker.
 */
export const HELPER_COMMAND =
  "sh -c 'PATH=$PATH:/usr/sbin:/sbin:/usr/local/bin:/opt/homebrew/bin:/snap/bin exec sh -s'";

/** Precedes the system's name on stdout and stderr. Earlier output comes from the account's login scripts. */
export const OUTPUT_MARKER = 'lanward-helper:';

export const EXIT_STATUSES = { unsupportedSystem: 99, toolMissing: 98 };

const COMMON_FUNCTIONS = String.raw`
has_tool() { command -v "$1" >/dev/null 2>&1; }

require_tool() {
  has_tool "$1" || { echo "$1"; exit ${EXIT_STATUSES.toolMissing}; }
}

# Chooses sudo or not beforehand, so that no command runs twice.
run_privileged() {
  require_tool "$1"
  if [ "$(id -u)" != 0 ] && sudo -n -l -- "$@" >/dev/null 2>&1; then
    sudo -n -- "$@"
  else
    "$@"
  fi
}

run_container_tool() {
  tool=docker
  if ! has_tool docker && has_tool podman; then tool=podman; fi
  if "$tool" ps -q >/dev/null 2>&1; then
    "$tool" "$@"
  else
    run_privileged "$tool" "$@"
  fi
}

read_containers() { run_container_tool ps -a --format '{{.Names}} {{.Status}}'; }
read_container_log() { run_container_tool logs --tail ${HELPER_LOG_LINE_COUNT} -- "$1" 2>&1; }
restart_container() { run_container_tool restart -- "$1"; }

read_disks() {
  require_tool df
  df -Pk || echo incomplete
}
`;

const LINUX_FUNCTIONS = String.raw`
read_overview() {
  echo "system: $(uname -sr)"
  echo "uptime: $(cat /proc/uptime)"
  echo "load: $(cat /proc/loadavg)"
  echo "cpus: $(grep -c '^cpu[0-9]' /proc/stat)"
  cat /proc/meminfo
}

sample_processes() { grep -s '' /proc/uptime /proc/[0-9]*/stat; }

# BusyBox's ps has no CPU column, and procps averages over a process's whole life.
# A tick is 1/100 s, so ticks per second are a percentage.
read_processes() {
  require_tool awk
  page_size=$(getconf PAGESIZE 2>/dev/null || echo 4096)
  { sample_processes; sleep 1; sample_processes; } | awk -v page_size="$page_size" '
    sub("^/proc/uptime:", "") { elapsed = $1 - uptime; uptime = $1; sample++; next }
    sub("^[^:]*:", "") && match($0, /\(.*\)/) {
      name = substr($0, RSTART + 1, RLENGTH - 2)
      split(substr($0, RSTART + RLENGTH), stat, " ")
      ticks = stat[12] + stat[13]
      if (sample == 1) first_ticks[$1] = ticks
      else printf "%s %.1f %.0f %s\n", $1, (ticks - first_ticks[$1]) / elapsed, stat[22] * page_size / 1024, name
    }'
}

# In a chroot, systemctl only warns and exits with 0, which must not read as an empty list.
# A service that crashes and is restarted slowly enough never reaches the failed state.
read_services() {
  require_tool systemctl
  systemctl list-units --state=failed,auto-restart --plain --full --no-legend --no-pager 2>&1
}

read_service_log() { run_privileged journalctl --no-pager --lines=${HELPER_LOG_LINE_COUNT} --unit="$1"; }
restart_service() { run_privileged systemctl restart -- "$1"; }
reboot_host() { run_privileged reboot; }
`;

/** A service is named by its launchd target, such as `system/org.nginx` or `gui/501/org.redis`. */
const MACOS_FUNCTIONS = String.raw`
read_overview() {
  echo "system: $(uname -sr)"
  echo "now: $(date +%s)"
  sysctl kern.boottime vm.loadavg vm.swapusage hw.ncpu hw.memsize && vm_stat
}

read_processes() { ps -A -c -o pid= -o pcpu= -o rss= -o comm=; }

print_domain() {
  description=$(launchctl print "$1") || return
  echo "domain $1"
  printf '%s\n' "$description" | sed -n '/^.services = {/,/^.}/p'
}

read_services() {
  print_domain system || return
  # This domain exists only while the account is logged in at the screen.
  print_domain "gui/$(id -u)" 2>/dev/null || true
}

# launchctl takes no "--", so the name must start with a domain.
run_in_domain() {
  case $1 in
    system/*) shift; run_privileged "$@" ;;
    gui/*) shift; "$@" ;;
    *) return 1 ;;
  esac
}

read_service_log() {
  description=$(run_in_domain "$1" launchctl print "$1") || return
  printf '%s\n' "$description" | sed -n 's|^.std[oe][ur][tr] path = /|/|p' | uniq |
    while IFS= read -r file; do
      run_in_domain "$1" tail -n ${HELPER_LOG_LINE_COUNT} "$file" || exit
    done
}

restart_service() { run_in_domain "$1" launchctl kickstart -k "$1"; }
reboot_host() { run_privileged shutdown -r now; }
`;

function quoteShellWord(text: string): string {
  return `'${text.replace(/'/g, "'\\''")}'`;
}

/** The outer braces keep a script that was cut off in transit from running at all. */
export function buildHelperScript(task: HelperTask, argument = ''): string {
  return String.raw`{
export LC_ALL=C
system=$(uname -s)
printf '\n%s\n' "${OUTPUT_MARKER}$system"
printf '\n%s\n' "${OUTPUT_MARKER}$system" >&2
${COMMON_FUNCTIONS}
case $system in
Linux) ${LINUX_FUNCTIONS} ;;
Darwin) ${MACOS_FUNCTIONS} ;;
*) echo "$system"; exit ${EXIT_STATUSES.unsupportedSystem} ;;
esac
${task} ${quoteShellWord(argument)}
} </dev/null
`;
}
