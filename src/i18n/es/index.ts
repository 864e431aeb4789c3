import account from './account.json'
import attachments from './attachments.json'
import attendance from './attendance.json'
import autopay from './autopay.json'
import branch from './branch.json'
import classes from './classes.json'
import common from './common.json'
import day from './day.json'
import documents from './documents.json'
import events from './events.json'
import family from './family.json'
import financials from './financials.json'
import health from './health.json'
import home from './home.json'
import incidents from './incidents.json'
import memberCards from './memberCards.json'
import membership from './membership.json'
import navigation from './navigation.json'
import notifications from './notifications.json'
import offerings from './offerings.json'
import payment from './payment.json'
import programs from './programs.json'
import registrations from './registrations.json'
import rentals from './rentals.json'
import requests from './requests.json'
import safety from './safety.json'
import scanner from './scanner.json'
import schedule from './schedule.json'
import search from './search.json'
import settings from './settings.json'
import tasks from './tasks.json'
import tickets from './tickets.json'
import updates from './updates.json'
import welcome from './welcome.json'
import wizard from './wizard.json'

export const es = {
  account,
  attachments,
  attendance,
  autopay,
  branch,
  classes,
  common,
  day,
  documents,
  events,
  family,
  financials,
  health,
  home,
  incidents,
  memberCards,
  membership,
  navigation,
  notifications,
  offerings,
  payment,
  programs,
  registrations,
  rentals,
  requests,
  safety,
  scanner,
  schedule,
  search,
  settings,
  tasks,
  tickets,
  updates,
  welcome,
  wizard,
}
