export const reports = {
  title: 'Reports',
  types: {
    expiring: {
      title: 'Expiring terms',
      description: 'What is on the shelf and expires in the period',
    },
    write_off: {
      title: 'Write-offs',
      description: 'What was removed, when and by whom',
    },
    employee: {
      title: 'Staff activity',
      description: 'A summary per person, and every action',
    },
  },
  period: 'Period',
  from: 'From',
  to: 'To',
  presets: {
    today: 'Today',
    next7Days: 'Next 7 days',
    next30Days: 'Next 30 days',
    last7Days: 'Last 7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
  export: 'Export to Excel',
  preparing: 'Preparing the report',
  waiting: 'Waiting for the server',
  received: '{{kilobytes, number}} KB downloaded',
  ready: 'The report is ready. Share it again.',
};
