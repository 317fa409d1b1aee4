import type { CatalogWithoutSingular } from '../types';

export const backup: CatalogWithoutSingular['backup'] = {
  create: {
    title: '备份',
    text: '将所有账本、记录、预算、目标和照片存为一个文件，无需账号。',
    action: '创建备份',
    progress: '正在创建备份',
    done: '备份文件已生成。文件未加密，请保存在本设备以外的私密位置。',
    missingPhotos_other: '有 {{count, number}} 张照片只在你的账号中、不在本设备上，因此未包含在内。',
  },
  pick: {
    title: '恢复',
    text: '将备份导入本设备。在做任何更改前，你可以先查看内容。',
    action: '选择备份文件',
    progress: '正在检查文件',
  },
  preview: {
    title: '备份内容',
    createdAt: '创建时间',
    entries_other: '{{count, number}} 条记录',
    goals_other: '{{count, number}} 个目标',
    photos_other: '{{count, number}} 张照片',
    mergeRule: '备份会与本设备上的数据合并。同一项目以较新的版本为准。',
    recover: '找回已删除的项目',
    deletedSince_other: '此备份之后有 {{count, number}} 个项目被删除。',
  },
  restore: {
    action: '恢复备份',
    progress: '正在恢复',
    done: '备份已恢复。',
  },
  errors: {
    notBackup: '此文件不是 Dreamward 备份。',
    newerVersion: '此备份来自更新版本的 Dreamward。请更新应用后重试。',
    truncated: '此备份不完整，请重新复制或下载。',
    damaged: '此备份已损坏，请尝试其他副本。',
    storage: '操作未成功。请检查设备的可用存储空间后重试。',
    unchanged: '本设备上的数据未做任何更改。',
  },
};
