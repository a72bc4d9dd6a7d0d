import { defineStrings } from '../../i18n/strings';

export const teamStrings = defineStrings({
  namespace: 'team',
  en: {
    memberStat: 'in your team',
    newThisMonth: '+{{joinedCount}} this month',
    clientStat_one: 'active client',
    clientStat_other: 'active clients',
    growth: 'Growth by month',
    growthDetail: 'Ambassadors in your team',
    growthBar: '{{month}}: {{memberCount}} in total, {{joinedCount}} new',
    members: 'Your team',
    activeClients_one: '{{count}} active client',
    activeClients_other: '{{count}} active clients',
    descendants: '{{size}} in their team',
    level: 'Level {{level}}',
    activeMeaning: 'Active: opened the app in the last 7 days.',
    emptyTitle: 'Your team will appear here',
    emptyDetail:
      "If someone you invited starts an ambassador plan, you'll see their name and how many active clients they have.",
  },
  es: {
    memberStat: 'en tu equipo',
    newThisMonth: '+{{joinedCount}} este mes',
    clientStat_one: 'cliente activo',
    clientStat_other: 'clientes activos',
    growth: 'Crecimiento por mes',
    growthDetail: 'Embajadores en tu equipo',
    growthBar: '{{month}}: {{memberCount}} en total, {{joinedCount}} más que el mes anterior',
    members: 'Tu equipo',
    activeClients_one: '{{count}} cliente activo',
    activeClients_other: '{{count}} clientes activos',
    descendants: '{{size}} en su equipo',
    level: 'Nivel {{level}}',
    activeMeaning: 'Activo: abrió la app en los últimos 7 días.',
    emptyTitle: 'Aquí aparecerá tu equipo',
    emptyDetail:
      'Si alguien que invitaste empieza un plan de embajador, verás su nombre y cuántos clientes activos tiene.',
  },
});
