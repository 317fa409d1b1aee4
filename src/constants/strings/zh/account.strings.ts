import type { CatalogWithoutSingular } from '../types';

export const account: CatalogWithoutSingular['account'] = {
  title: '账户',
  signedIn: '已登录',
  unavailable: {
    title: '此版本不支持同步',
    detail: '数据保存在此设备上，可通过备份转移到其他设备。',
  },
  signedOut: {
    caption: '登录以在设备间同步',
    heading: '每一笔记录都不丢失',
    description: '账户免费且可选，不登录也能使用 Dreamward。',
    devices: {
      label: '所有设备保持一致',
      caption: '账本、目标、预算和照片',
    },
    recovery: {
      label: '手机丢了也不怕',
      caption: '在新手机上登录即可继续',
    },
    offline: {
      label: '离线照常使用',
      caption: '恢复联网后自动同步',
    },
    expired: '登录已失效，数据仍保留在此设备上。',
    owner: '此设备上的数据属于 {{email}}。使用该邮箱登录即可同步。',
  },
  sync: {
    title: '同步',
    syncNow: '立即同步',
    lastSync: '上次同步',
    lastSyncTime: '{{day}} {{time}}',
    never: '尚未同步',
    pendingChanges: '待同步的更改',
    none: '无',
    pendingCount_other: '{{count, number}} 项更改仅保存在此设备上',
    received: '已接收 {{total, number}} 项',
  },
  status: {
    synced: '已同步',
    syncing: '正在同步…',
    pending: '等待同步',
    offline: '离线',
    failed: '同步失败',
    rejected: '部分更改未被接受',
  },
  statusDetail: {
    synced: '所有内容都已保存到你的账户。',
    syncing: '你可以继续使用应用。',
    pending: '更改已保存在此设备上。',
    offline: '恢复联网后将继续同步。',
    failed: '数据没有丢失，我们会继续尝试。',
    rejected: '它们仍保留在此设备上，其余内容已同步。',
  },
  rejections: {
    title: '服务器未接受的更改',
    untitled: '未命名项目',
  },
  firstSync: {
    heading: '正在获取你的数据',
    description: '你的账本和目标正在同步到此设备。',
  },
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    message: '数据会保留在此设备上。再次登录此账户前将暂停同步。',
    pendingDetail: '在此之前，其他设备不会收到最新更改。',
  },
  deletion: {
    action: '删除账户',
    title: '要删除账户吗？',
    message: '你的所有记录和照片将从服务器删除，所有设备都会退出登录。此操作无法撤销。',
    field: '输入 {{word}} 以确认',
    confirm: '永久删除',
    failed: '无法确认删除，请检查网络后重试。',
    signedOut: '登录已失效，请重新登录后再删除账户。',
  },
  erase: {
    title: '账户已删除',
    message: '账本仍保留在此设备上。你可以不登录继续使用，也可以一并清除。清除后无法恢复。',
    confirm: '清除此设备上的数据',
    keep: '保留数据',
  },
  earlierData: {
    title: '发现以前的数据',
    message: '此设备上有 {{email}} 旧账户的账本。添加后会上传到当前账户。',
    add: '添加到此账户',
    later: '稍后再问',
    erase: '清除以前的数据',
    eraseMessage: '这可能是这些账本的唯一副本，清除后无法恢复。',
  },
  defaultLedger: {
    title: '选择默认账本',
    message: '这些账本无法合并，因此都会保留。非 VIP 用户可以编辑默认账本，并查看或导出其他账本。',
  },
};
